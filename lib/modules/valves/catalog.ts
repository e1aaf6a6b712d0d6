import { classAxis, isIronClass, sizeAxis, wordAxis } from '@/lib/catalog/axes';
import type { Catalog, Choice } from '@/lib/catalog/types';
import { table } from '@/lib/data/table';
import { once } from '@/lib/memoize';
import { valveDetail } from './detail';
import { choiceOf, DEFAULT_PATTERNS, isSourced, kindName, PATTERN_LABELS, TYPE_LABELS } from './patterns';

const TYPE_AND_RATING = ['nps', 'class', 'type'];

function whyAbsent({ type, pattern = '', ends }: Choice) {
  if (!ends) return undefined;
  const name = `${PATTERN_LABELS[pattern]} pattern`;
  if (pattern.startsWith('wafer') && ends !== 'RF') return `${name} is listed for raised faces only`;
  const isPressureSeal = type !== 'ball' && (pattern === 'short' || pattern === 'angle_short');
  return isPressureSeal && ends !== 'BW' ? `${name} has butt-weld ends only` : undefined;
}

export const valves: Catalog = {
  id: 'valves',
  title: 'Valves',
  standards: 'B16.10',
  axes: [
    sizeAxis(),
    classAxis(),
    wordAxis('type', 'Type', TYPE_LABELS, { within: ['nps', 'class'], width: 72 }),
    wordAxis(
      'ends',
      'Ends',
      { RF: 'RF', FF: 'FF', BW: 'BW', RTJ: 'RTJ' },
      { control: 'segments', defaults: ['RF'], within: TYPE_AND_RATING, phrase: (ends) => `${ends} ends` },
    ),
    wordAxis('pattern', 'Pattern', PATTERN_LABELS, {
      defaults: DEFAULT_PATTERNS,
      within: TYPE_AND_RATING,
      ownedBy: 'type',
      phrase: (pattern) => `${pattern} pattern`,
      width: 100,
    }),
  ],
  start: { nps: '6', class: '150' },
  name: ({ type, pattern, ends, class: pressureClass }) =>
    `${isIronClass(pressureClass) ? 'iron ' : ''}${kindName(type, pattern)} valve, ${ends}`,
  whyAbsent,
  items: once(() =>
    table('valves').map((valve) => ({
      choice: choiceOf(valve),
      isGap: !isSourced(valve),
      detail: (assumptions) => valveDetail(valve, assumptions),
    })),
  ),
};
