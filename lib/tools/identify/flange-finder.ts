import { itemLink } from '@/lib/catalog/links';
import { sizeAndRating } from '@/lib/catalog/title';
import { B16_1, B16_47, B16_5 } from '@/lib/data/flanges';
import { isInDoubt } from '@/lib/figures/wording';
import { groupBy } from '@/lib/group-by';
import { once } from '@/lib/memoize';
import { flanges } from '@/lib/modules/flanges/catalog';
import {
  facingsOf,
  flangeParams,
  isIron,
  isLarge,
  ringOf,
  type Flange,
  type FlangeRow,
} from '@/lib/parts/flange';
import { faceHeight } from '@/lib/parts/flange-values';
import { trueFraction } from '@/lib/units/numbers';
import { exactInches, formatReading, roundedFraction, threadSize, type Length } from '@/lib/units/reading';
import { sizeText } from '@/lib/units/size';
import { capitalized } from '@/lib/units/words';
import { askFor, listed, type Advice, type Display, type Finder, type Result } from './finder';
import {
  bestNextMeasure,
  closestWindow,
  tellsApart,
  windowOf,
  type Candidate,
  type Match,
  type Window,
} from './match';
import { MEASURES, type Clues, type Measure } from './measures';

/** Covers the tape, and flanges made to the older metric figures, which are rounded to 5 mm. */
const DIAMETER_ALLOWANCE = 1 / 8;
const CHORD_ALLOWANCE = 1 / 16;
const STUD_ALLOWANCE = 1 / 32;
/** A tabulated thickness is a minimum, so only the tape's rounding can make it read less. */
const THICKNESS_UNDER = 1 / 32;
const THICKNESS_OVER = 1 / 8;

/** One way to take a thickness, and the flange that it is then the thickness of. */
type Thickness = Window & { flange: Flange; reading: Length; how: string; isUnconfirmed: boolean };
type FlangeCandidate = Candidate & { row: FlangeRow; thicknesses: [Thickness, ...Thickness[]] };

const diameter = (printed: number) => windowOf(trueFraction(printed), DIAMETER_ALLOWANCE);

/** What can be seen of a flange on a valve, too. */
export const outerWindows = (row: FlangeRow) => ({
  bolts: [windowOf(row.bolt_count)],
  od: [diameter(row.od)],
});

const chordOf = (row: FlangeRow) => trueFraction(row.bolt_circle) * Math.sin(Math.PI / row.bolt_count);

const thickness = (flange: Flange, reading: Length, how: string, isUnconfirmed = false): Thickness => ({
  ...windowOf(reading.inches, THICKNESS_UNDER, THICKNESS_OVER),
  flange,
  reading,
  how,
  isUnconfirmed,
});

const AT_RIM = 'at the rim';
const WITH_FACE = { RF: 'with the raised face', RTJ: 'with the RTJ face' };

function thicknessesOf(row: FlangeRow): FlangeCandidate['thicknesses'] {
  if (isIron(row)) {
    const blind: Flange = { row, type: 'BL', facing: row.rf_height ? 'RF' : 'FF' };
    const overall = roundedFraction(row.thickness_incl_rf);
    if (!row.rf_height) return [thickness(blind, overall, AT_RIM)];
    const rim = exactInches(overall.inches - trueFraction(row.rf_height));
    return [thickness(blind, rim, AT_RIM), thickness(blind, overall, WITH_FACE.RF)];
  }
  const ofType = (type: 'WN' | 'BL', printed: number): FlangeCandidate['thicknesses'] => {
    const rim = roundedFraction(printed);
    const asBlind = type === 'BL' ? ', as a blind' : '';
    const overFaces = facingsOf(row, type).flatMap((facing) => {
      if (facing === 'FF') return [];
      const { reading, basis } = faceHeight(row, facing);
      if (reading.kind !== 'length') return [];
      const overall = exactInches(rim.inches + reading.inches);
      return thickness({ row, type, facing }, overall, WITH_FACE[facing] + asBlind, isInDoubt(basis));
    });
    return [thickness({ row, type, facing: 'RF' }, rim, AT_RIM + asBlind), ...overFaces];
  };
  return [...ofType('WN', row.thickness), ...(isLarge(row) ? ofType('BL', row.blind_thickness) : [])];
}

const CLASSES_BY_USE = ['150', '300', '600', '900', '1500', '2500', '400', '75', '125', '250'];

function candidateOf(row: FlangeRow): FlangeCandidate {
  const thicknesses = thicknessesOf(row);
  const hasRingJoint = thicknesses.some(({ flange }) => flange.facing === 'RTJ');
  const faces = [row.rf_dia, hasRingJoint ? ringOf(row)?.rtj_face_dia : undefined];
  return {
    row,
    thicknesses,
    rank: CLASSES_BY_USE.indexOf(row.class),
    windows: {
      ...outerWindows(row),
      circle: [diameter(row.bolt_circle)],
      chord: [windowOf(chordOf(row), CHORD_ALLOWANCE)],
      thickness: thicknesses,
      stud: [windowOf(row.bolt_dia, STUD_ALLOWANCE)],
      face: faces.filter((face) => face !== undefined).map(diameter),
    },
  };
}

const allFlanges = once(() =>
  [...B16_5.filter({}), ...B16_47.filter({}), ...B16_1.filter({})].map(candidateOf),
);

const seriesOf = (row: FlangeRow) => (isLarge(row) ? ` Series ${row.series}` : '');
const ironOf = (row: FlangeRow) => (isIron(row) ? ' iron' : '');

function result(
  { row, thicknesses }: FlangeCandidate,
  clues: Clues,
  { notation, sizeLabel }: Display,
): Result {
  const taken = (clues.thickness && closestWindow(thicknesses, clues.thickness)) || thicknesses[0];
  const choice = flangeParams(taken.flange);
  const text = (length: Length) => formatReading(length, notation);
  const figures = [
    `${row.bolt_count} ${isIron(row) ? 'bolts' : 'studs'}, ${text(threadSize(row.bolt_dia))}`,
    `OD ${text(roundedFraction(row.od))}`,
    `Bolt circle ${text(roundedFraction(row.bolt_circle))}`,
    clues.chord && `Hole to hole ${text(exactInches(chordOf(row)))}`,
    `${text(taken.reading)} thick ${taken.how}`,
  ];
  return {
    title: `${sizeAndRating(choice, sizeLabel)}${ironOf(row)}${seriesOf(row)} flange`,
    figures: figures.filter(Boolean).join(' · '),
    link: itemLink(flanges, choice),
    isUnconfirmed: taken.isUnconfirmed,
  };
}

const sharesDrilling = (a: FlangeRow, b: FlangeRow) =>
  a.bolt_count === b.bolt_count && trueFraction(a.bolt_circle) === trueFraction(b.bolt_circle);

/** For flanges that share the first one's drilling: what tells it from each of the others. */
function decidingAdvice(
  first: FlangeCandidate,
  twins: FlangeCandidate[],
  clues: Clues,
  { sizeLabel }: Display,
): Advice {
  const isOneSize = twins.every(({ row }) => row.nps === first.row.nps);
  const nameOf = ({ row }: FlangeCandidate) =>
    `${isOneSize ? '' : `${sizeText([row.nps], sizeLabel)} Class `}${row.class}${ironOf(row)}${seriesOf(row)}`;
  const tellers = (twin: FlangeCandidate) => {
    const telling = (...measures: Measure[]) =>
      measures.filter((measure) => clues[measure] === undefined && tellsApart(measure, first, twin));
    // The face is hidden in a bolted joint, so it is the last resort.
    const reachable = telling('od', 'thickness', 'stud');
    return reachable.length > 0 ? reachable : telling('face');
  };
  const wordsFor = (twin: FlangeCandidate) =>
    listed(
      tellers(twin).map((measure) => MEASURES[measure].noun),
      'or',
    ) || (twin.row.rf_dia && first.row.rf_dia ? 'the marking' : 'a raised face or the marking');
  const clauses = [...groupBy(twins, wordsFor)].map(
    ([words, others], index) =>
      `${words}${index === 0 ? ` tells ${nameOf(first)}` : ','} from ${listed(others.map(nameOf))}`,
  );
  const all = `${isOneSize ? 'Classes ' : ''}${listed([first, ...twins].map(nameOf))}`;
  return {
    text: `${all} share a drilling. ${capitalized(clauses.join('; '))}.`,
    asks: twins.flatMap(tellers),
  };
}

function advice(
  matches: [Match<FlangeCandidate>, ...Match<FlangeCandidate>[]],
  clues: Clues,
  display: Display,
): Advice {
  const [{ part: first }, ...rest] = matches;
  const others = rest.map(({ part }) => part);
  const twins = others.filter(({ row }) => sharesDrilling(row, first.row));
  const next =
    twins.length < others.length &&
    (bestNextMeasure(matches, ['bolts', 'circle', 'od'], clues) ??
      bestNextMeasure(matches, ['thickness', 'stud'], clues));
  if (next) return askFor(next);
  return twins.length > 0
    ? decidingAdvice(first, twins, clues, display)
    : { text: 'The marking on the rim tells them apart.', asks: [] };
}

export const flangeFinder: Finder<FlangeCandidate> = {
  one: 'flange',
  many: 'flanges',
  prompt: {
    title: 'Enter any one measurement',
    text: 'Bolts and OD name most flanges. On a bolted joint, measure between the centers of two neighboring studs. Thickness is of one flange, with or without its raised face.',
  },
  whenNone: 'Check the unit, or clear the measurement that you trust least.',
  caveat: 'Only ASME flanges are listed. A PN flange can measure close to one.',
  candidates: () => allFlanges(),
  result,
  advice,
};
