import { gasketActions, placeOf } from '@/lib/catalog/detail';
import { href } from '@/lib/catalog/routes';
import type { Assumptions, Detail, Place, Section } from '@/lib/catalog/types';
import { kitValues } from '@/lib/parts/bolting';
import { isIron, isLarge, type Flange } from '@/lib/parts/flange';
import { drillingValues, outsideDiameter } from '@/lib/parts/flange-values';
import { grooveDetail } from '@/lib/parts/groove-drawing';
import { ironWarnings } from '@/lib/parts/iron';
import type { Joint } from '@/lib/parts/joint';
import { grooveSize } from '@/lib/parts/ring-joint';
import { isSourced, isWafer, valveJoint, type Valve } from '@/lib/parts/valve';
import { valveDrawing } from './drawing/views';
import { FIT_UP, fitUp } from './fit-up';
import { lengthValue, otherLengths, toleranceValue } from './length';
import { kindDescription } from './patterns';

const LENGTHS = 'Lengths by end and pattern';
const KIT = 'What to take';
const IDENTIFY = { label: 'Identify a valve with a tape', href: href('identify', {}) };
const SOFT_SEATS = 'Its class rating is the flange’s, under Ratings. Soft seats limit a valve sooner.';

function endFlange(valve: Valve, { row }: Flange): Section {
  return {
    title: isWafer(valve) ? 'Mating flange' : 'End flange',
    values: [{ ...outsideDiameter(row, 'Flange OD'), caption: 'Flange OD' }, ...drillingValues(row)],
    notes: isLarge(row)
      ? ['Above NPS 24 this is the Series A drilling. Check that the valve is not Series B.']
      : [],
  };
}

/** The kit has the ring's number, and the fit-up its gap. */
const ringJoint = ({ row }: Flange): Section => ({
  title: 'Ring joint',
  drawing: grooveDetail(row),
  values: grooveSize(row),
});

const jointSections = (valve: Valve, joint: Joint): Section[] => [
  { title: KIT, values: kitValues(joint), actions: gasketActions(joint.flange) },
  ...(joint.rings > 0 ? [ringJoint(joint.flange)] : []),
  endFlange(valve, joint.flange),
];

export function valveDetail(valve: Valve, assumptions: Assumptions): Detail {
  const joint = valveJoint(valve);
  const flange = joint?.flange.row;
  const place: Place = joint
    ? placeOf('Valve', joint.flange, isWafer(valve) ? valve.pattern : undefined)
    : { kind: 'Valve', nps: valve.nps, class: valve.class, facing: valve.ends };
  const boltUp = place.boltUp ? [{ label: 'Bolt-up', href: place.boltUp }] : [];
  const lengths = { title: LENGTHS, grid: otherLengths(valve), actions: [IDENTIFY] };
  const common = {
    main: lengthValue(valve),
    description: kindDescription(valve),
    notes: flange && isIron(flange) ? ironWarnings(flange) : [SOFT_SEATS],
    place,
  };
  if (!isSourced(valve))
    return {
      ...common,
      actions: [{ label: 'Other lengths', section: LENGTHS }, ...boltUp],
      sections: [{ ...lengths, values: [] }],
    };

  return {
    ...common,
    drawing: valveDrawing(valve, flange),
    actions: [
      { label: FIT_UP, section: FIT_UP },
      ...(joint ? [{ label: KIT, section: KIT }] : []),
      ...boltUp,
    ],
    sections: [
      { ...lengths, values: [toleranceValue(valve)] },
      fitUp(valve, joint, assumptions),
      ...(joint ? jointSections(valve, joint) : []),
    ],
  };
}
