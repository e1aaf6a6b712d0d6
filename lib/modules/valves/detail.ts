import { href } from '@/lib/catalog/routes';
import type { Assumptions, Detail, Section } from '@/lib/catalog/types';
import { kitValues } from '@/lib/parts/bolting';
import { flangeParams, isIron, isLarge } from '@/lib/parts/flange';
import { drillingValues, outsideDiameter } from '@/lib/parts/flange-values';
import { ironWarnings } from '@/lib/parts/iron';
import type { Joint } from '@/lib/parts/joint';
import { isSourced, isWafer, valveJoint, type Valve } from '@/lib/parts/valve';
import { valveDrawing } from './drawing/views';
import { fitUp } from './fit-up';
import { lengthValue, otherLengths, toleranceValue } from './length';
import { kindDescription } from './patterns';

function endFlange(valve: Valve, joint: Joint): Section {
  const flange = joint.flange.row;
  const link = flangeParams(joint.flange);
  return {
    title: isWafer(valve) ? 'Mating flange' : 'End flange',
    values: [{ ...outsideDiameter(flange, 'Flange OD'), caption: 'Flange OD' }, ...drillingValues(flange)],
    notes: isLarge(flange)
      ? ['Above NPS 24 this is the Series A drilling. Check that the valve is not Series B.']
      : [],
    actions: [
      { label: 'Open flange', href: href('flanges', link) },
      { label: 'Bolt-up', href: href('bolt-up', link) },
    ],
  };
}

export function valveDetail(valve: Valve, assumptions: Assumptions): Detail {
  const joint = valveJoint(valve);
  const flange = joint?.flange.row;
  const common = {
    main: lengthValue(valve),
    description: kindDescription(valve),
    notes: flange && isIron(flange) ? ironWarnings(flange) : [],
    actions: [{ label: 'Identify a valve with a tape', href: href('identify', {}) }],
  };
  const lengths = { title: 'Lengths by end and pattern', grid: otherLengths(valve) };
  if (!isSourced(valve)) return { ...common, sections: [{ ...lengths, values: [] }] };

  return {
    ...common,
    drawing: valveDrawing(valve, flange),
    sections: [
      { ...lengths, values: [toleranceValue(valve)] },
      fitUp(valve, joint, assumptions),
      ...(joint
        ? [
            { title: 'What to take', values: kitValues(joint, joint.holdsPart ? 1 : 2) },
            endFlange(valve, joint),
          ]
        : []),
    ],
  };
}
