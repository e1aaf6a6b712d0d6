import { pipeSize } from '@/lib/data/pipe';
import { VALVES } from '@/lib/data/valves';
import { groupBy } from '@/lib/group-by';
import { once } from '@/lib/memoize';
import { toleranceOf } from '@/lib/modules/valves/length';
import { DEFAULT_PATTERNS, kindName } from '@/lib/modules/valves/patterns';
import { findFlange, type FlangeRow } from '@/lib/parts/flange';
import { isIronClass } from '@/lib/parts/iron';
import { isSourced, type SourcedValve } from '@/lib/parts/valve';
import { trueFraction } from '@/lib/units/numbers';
import { formatReading, roundedFraction, type Notation } from '@/lib/units/reading';

const TAPE_ERROR = 1 / 16;
/** Covers the tape, and flanges made to the older metric figures, which are rounded to 5 mm. */
const OD_ERROR = 1 / 8;
const WIDEST_TOLERANCE = 1 / 8;
const SLACK = 1e-6;

/** In inches. Anything left out may be anything. */
export type Clues = { length: number; type?: string; ends?: string; boltCount?: number; flangeOd?: number };
export type Match = { valve: SourcedValve; flange?: FlangeRow; off: number };

const valvesByLength = once(() => [
  ...groupBy(VALVES.rows().filter(isSourced), ({ length }) => trueFraction(length)),
]);

function fits({ valve, flange, off }: Match, { type, ends, boltCount, flangeOd }: Clues): boolean {
  return (
    off <= toleranceOf(valve) + TAPE_ERROR + SLACK &&
    (!type || valve.valve_type === type) &&
    (!ends || valve.ends === ends) &&
    (!boltCount || flange?.bolt_count === boltCount) &&
    (!flangeOd || (flange !== undefined && Math.abs(trueFraction(flange.od) - flangeOd) <= OD_ERROR + SLACK))
  );
}

const rarity = ({ valve }: Match) =>
  (DEFAULT_PATTERNS.includes(valve.pattern) ? 0 : 2) +
  Number(valve.ends !== 'RF') +
  (isIronClass(valve.class) ? 4 : 0);

/** The valves that fit, closest first, and among equals the everyday ones first. */
export function identify(clues: Clues): Match[] {
  return valvesByLength()
    .filter(([length]) => Math.abs(length - clues.length) <= WIDEST_TOLERANCE + TAPE_ERROR + SLACK)
    .flatMap(([length, valves]) =>
      valves.map((valve) => ({
        valve,
        flange: valve.ends === 'BW' ? undefined : findFlange({ nps: valve.nps, class: valve.class }),
        off: Math.abs(length - clues.length),
      })),
    )
    .filter((match) => fits(match, clues))
    .sort((a, b) => a.off - b.off || rarity(a) - rarity(b));
}

type Check = { ask: string; isMeasurement?: boolean; finding(match: Match, notation: Notation): string };

const lengthText = (figure: number | undefined, notation: Notation) =>
  figure === undefined ? 'no flange' : formatReading(roundedFraction(figure), notation);

/** What a tape or a look can settle, in the order that wins a tie. */
const CHECKS: Check[] = [
  {
    ask: 'Count the bolts in one flange',
    isMeasurement: true,
    finding: ({ flange }) => String(flange?.bolt_count ?? 'no flange'),
  },
  {
    ask: 'Measure the flange OD',
    isMeasurement: true,
    finding: ({ flange }, notation) => lengthText(flange?.od, notation),
  },
  {
    ask: 'Measure the pipe OD',
    isMeasurement: true,
    finding: ({ valve }, notation) => lengthText(pipeSize(valve.nps).od, notation),
  },
  { ask: 'Look at the ends', finding: ({ valve }) => valve.ends },
  { ask: 'Look at the body', finding: ({ valve }) => kindName(valve.valve_type, valve.pattern) },
  { ask: 'Read the class marked on the body', finding: ({ valve }) => valve.class },
];

const MOST_CHECKS = 3;

const numbersFirst = (a: string, b: string) =>
  (parseFloat(a) || Number.MAX_VALUE) - (parseFloat(b) || Number.MAX_VALUE);

/** A few checks that tell the matches apart, each the one that splits what is left most finely. */
export function furtherChecks(matches: Match[], notation: Notation): string[] {
  const advice: string[] = [];
  const checks = CHECKS.map(({ ask, isMeasurement, finding }) => ({
    ask,
    isMeasurement,
    findings: matches.map((match) => finding(match, notation)),
  }));
  let labels = matches.map(() => '');
  while (advice.length < MOST_CHECKS) {
    const tried = checks.map((check) => {
      const next = check.findings.map((found, index) => `${labels[index]}|${found}`);
      return { ...check, next, groups: new Set(next).size };
    });
    const groupsSoFar = new Set(labels).size;
    const helpful = tried.filter(({ groups }) => groups > groupsSoFar);
    // A measurement comes first while one still helps.
    const measurements = advice.length === 0 ? helpful.filter(({ isMeasurement }) => isMeasurement) : [];
    const [best] = (measurements.length > 0 ? measurements : helpful).sort((a, b) => b.groups - a.groups);
    if (!best) break;
    advice.push(`${best.ask}: ${[...new Set(best.findings)].sort(numbersFirst).join(', ')}.`);
    labels = best.next;
  }
  return advice;
}
