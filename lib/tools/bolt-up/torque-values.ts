import type { BoltRow } from '@/lib/data/bolts';
import type { Value } from '@/lib/figures/types';
import { calculated, cited, value } from '@/lib/figures/value';
import { once } from '@/lib/memoize';
import { isMultipleOf } from '@/lib/units/numbers';
import { NO_ANSWER, plain, quantity } from '@/lib/units/reading';
import { capitalized, measured, type Words } from '@/lib/units/words';
import { gradeName } from './grades';
import { NUT_FACTORS } from './tables';
import type { Tightening } from './torque';

const FORMULA = {
  in: 'K × D × F ÷ 12, with D in inches and F = stress × root area, in pounds',
  mm: 'K × D × F, with D in meters and F = stress × root area, in newtons',
};
const OWN_TARGET = 'Use your site’s or the gasket maker’s target';
const OVER_LIMIT = 'Over the stud’s limit';
export const TORQUE_NOTES: Words[] = [
  `${OWN_TARGET}: they come first. The limit of 70% of yield protects the stud alone.`,
  {
    in: `PCC-1-2019 Appendix O method: torque = ${FORMULA.in}.`,
    mm: `PCC-1-2019 Appendix O method: torque = ${FORMULA.mm}.`,
  },
];

export const stressReading = (ksi: number) => quantity('stress', ksi, Number.isInteger(ksi) ? 0 : 1);
export const torqueReading = (footPounds: number | undefined) =>
  footPounds === undefined ? NO_ANSWER : quantity('torque', footPounds, 0);

export const nutFactorText = (k: number) => (isMultipleOf(0.01, k) ? k.toFixed(2) : String(k));

/** "B7, K 0.20, root area" */
const methodText = ({ grade, method }: Tightening) =>
  method && `${gradeName(grade)}, K ${nutFactorText(method.nutFactor)}, root area`;

export const nutFactorHints = once(() =>
  NUT_FACTORS.filter({})
    .sort((a, b) => a.k_low - b.k_low || a.k_high - b.k_high)
    .map(({ condition, k_low, k_high, status, sources }, place) => {
      const range = plain([...new Set([k_low, k_high])].map(nutFactorText).join('–'));
      return value(
        `typical_k_${place}`,
        capitalized(condition),
        range,
        { cite: 'Published charts', status, sources },
        { note: 'Typical only: use the lubricant maker’s figure' },
      );
    }),
);

function targetNote(tightening: Tightening): Words {
  const { grade, errors, method, target } = tightening;
  const [error] = Object.values(errors);
  if (!method || !target) return error ?? `Tap or type a stress, or type a torque. ${OWN_TARGET}`;
  const stress = stressReading(target.stressKsi);
  return target.footPounds === undefined
    ? measured`${plain(OVER_LIMIT)}: ${stress} is above 70% of ${plain(gradeName(grade))} yield, ${stressReading(method.limitKsi)}`
    : measured`${stress} stress, ${plain(methodText(tightening) ?? '')}`;
}

export const targetValue = (bolt: BoltRow, tightening: Tightening) =>
  value(
    'target_torque',
    'Target torque',
    torqueReading(tightening.target?.footPounds),
    calculated(FORMULA, cited('PCC-1', bolt)),
    { note: targetNote(tightening) },
  );

export function limitValue({ grade, method }: Tightening): Value[] {
  if (!method) return [];
  return [
    value(
      'stress_limit',
      'Stud’s limit',
      stressReading(method.limitKsi),
      calculated(`70% of the ${method.yieldBasis.cite} minimum yield`, method.yieldBasis),
      {
        note: `70% of ${gradeName(grade)} yield. Its nuts are A194 Grade ${method.nutGrades.join(' or ')}`,
      },
    ),
  ];
}

/** The target and its limit. Iron has neither. */
export const torqueValues = (bolt: BoltRow, tightening: Tightening | undefined) =>
  tightening ? [targetValue(bolt, tightening), ...limitValue(tightening)] : [];
