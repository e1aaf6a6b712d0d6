import type { Assumptions, Section } from '@/lib/catalog/types';
import { lookup } from '@/lib/data/table';
import type { Basis, Term, Value } from '@/lib/figures/types';
import { fromMemory, sum, term } from '@/lib/figures/value';
import { isIron, weldNeckLength, type FlangeRow } from '@/lib/parts/flange';
import { ringGap } from '@/lib/parts/ring-joint';
import { exactInches, roundedFraction } from '@/lib/units/reading';
import { numberValue } from '@/lib/units/typed-text';
import { fitUpDrawing } from './drawing/views';
import { lengthValue } from './length';
import { isAngle, type SourcedValve } from './patterns';

const findValveRing = lookup('valve-rtj', (row) => [row.class, row.nps]);

const GASKET = { id: 'gasket', label: 'Gasket thickness', fractions: ['1/8', '1/16'] };
const ROOT_GAP = { id: 'rootGap', label: 'Root gap', fractions: ['1/8', '3/32', '1/16', '0'] };

/** The user's own figure never weakens a sum. */
const CHOSEN: Basis = { cite: 'Your choice', status: 'agreed', sources: '' };

/** Where the flange table has no gap, the valve table's is only recalled. */
function ringGapFor(valve: SourcedValve, flange: FlangeRow): Pick<Value, 'reading' | 'basis'> {
  const fromFlange = ringGap(flange);
  const recalled = findValveRing(valve.class, valve.nps)?.gap;
  if (fromFlange.reading.kind !== 'missing' || recalled === undefined) return fromFlange;
  return { reading: roundedFraction(recalled), basis: fromMemory('B16.10') };
}

/** What lies between the valve and its neighbor at each joint. */
function jointOf(
  valve: SourcedValve,
  flange: FlangeRow | undefined,
  assumptions: Assumptions,
  joints: number,
) {
  if (valve.ends === 'RTJ' && flange) return { spacing: term('ring gap', ringGapFor(valve, flange), joints) };
  const setting = valve.ends === 'BW' ? ROOT_GAP : GASKET;
  const chosen = assumptions[setting.id] ?? '1/8';
  const reading = exactInches(numberValue(chosen), 3);
  return {
    spacing: term(valve.ends === 'BW' ? 'root gap' : 'gasket', { reading, basis: CHOSEN }, joints),
    assumption: { ...setting, value: chosen },
  };
}

export function fitUp(valve: SourcedValve, flange: FlangeRow | undefined, assumptions: Assumptions): Section {
  const perLeg = isAngle(valve);
  const joints = perLeg ? 1 : 2;
  const { spacing, assumption } = jointOf(valve, flange, assumptions, joints);
  const terms: Term[] = [term('valve', lengthValue(valve)), spacing];
  const mate = valve.ends === 'BW' ? 'pipe end' : valve.ends === 'RTJ' ? 'flange land' : 'flange face';
  const values = [
    sum('opening', perLeg ? 'Opening, each leg' : 'Opening', terms, {
      caption: 'Opening',
      note: perLeg ? `Center to the mating ${mate}` : `Between the mating ${mate}s`,
    }),
  ];
  if (flange && !isIron(flange) && valve.ends !== 'BW') {
    const weldNeck = term('weld neck flange', weldNeckLength(flange, valve.ends), joints);
    values.push(
      sum('weld_to_weld', perLeg ? 'Center to weld, each leg' : 'Weld to weld', [...terms, weldNeck], {
        caption: perLeg ? 'Center to weld' : 'Weld to weld',
        note: 'To the flange bevels, no root gaps',
      }),
    );
  }
  return {
    title: 'Fit-up',
    drawing: fitUpDrawing(valve, flange, values.length > 1),
    assumption,
    values,
  };
}
