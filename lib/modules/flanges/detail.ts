import { href } from '@/lib/catalog/routes';
import type { Detail, Section } from '@/lib/catalog/types';
import type { LargeFlangeRow } from '@/lib/data/flanges';
import { boltingValues } from '@/lib/parts/bolting';
import {
  borrowedDimensions,
  findFlange,
  flangeParams,
  isIron,
  isLarge,
  type Flange,
  type FlangeRow,
  type FlangeType,
} from '@/lib/parts/flange';
import { drillingValues } from '@/lib/parts/flange-values';
import { ironWarnings } from '@/lib/parts/iron';
import { jointOf } from '@/lib/parts/joint';
import { grooveValues } from '@/lib/parts/ring-joint';
import { bodyValues } from './body-values';
import { flangeFace, flangeSection } from './drawing';
import { flangeWeight } from './weight';

function seriesNote({ nps, class: pressureClass, series }: LargeFlangeRow): string {
  const other = findFlange({ nps, class: pressureClass, series: series === 'A' ? 'B' : 'A' });
  if (!other) return `Class ${pressureClass} is Series ${series} only.`;
  return borrowedDimensions(other)
    ? 'At this size and class, Series B has the same dimensions.'
    : 'Series A and Series B do not bolt together at this size and class.';
}

function notesFor(flange: FlangeRow, type: FlangeType): string[] {
  if (isIron(flange)) return [...ironWarnings(flange), `Drilled to match ASME ${flange.bolts_up_to}.`];
  const borrowed = borrowedDimensions(flange);
  return [
    borrowed && `At this size, ${isLarge(flange) ? 'Series B' : `Class ${flange.class}`} ${borrowed}.`,
    isLarge(flange) && !borrowed && seriesNote(flange),
    borrowed && type === 'SW' && 'Unconfirmed: not every maker lists a socket weld flange in this class.',
    type === 'LJ' && 'The stub end carries the gasket face and sets the pipe length.',
  ].filter((note) => typeof note === 'string');
}

export function flangeDetail(part: Flange): Detail {
  const { row: flange, type, facing } = part;
  const { main, values } = bodyValues(flange, type, facing);
  const sections: Section[] = [
    { title: 'Dimensions', values },
    ...(facing === 'RTJ' ? [{ title: 'Ring joint', values: grooveValues(flange) }] : []),
    { title: 'Drilling', drawing: flangeFace(flange, type, facing), values: drillingValues(flange) },
    { title: 'Bolting', values: boltingValues(jointOf(part)) },
    { title: 'Weight', values: [flangeWeight(flange, type, facing)] },
  ];
  return {
    main,
    drawing: flangeSection(flange, type, facing),
    notes: notesFor(flange, type),
    actions: [
      { label: 'Bolt-up', href: href('bolt-up', flangeParams(part)) },
      ...(isIron(flange) ? [] : [{ label: 'Ratings', href: href('ratings', { class: flange.class }) }]),
    ],
    sections,
  };
}
