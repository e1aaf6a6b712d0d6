import { href } from '@/lib/catalog/links';
import type { Assumptions, Detail, Section } from '@/lib/catalog/types';
import {
  drillingValues,
  findFlange,
  ironWarnings,
  isIron,
  isLarge,
  outsideDiameter,
  type Facing,
  type FlangeRow,
} from '@/lib/parts/flange';
import { valveDrawing } from './drawing/views';
import { fitUp } from './fit-up';
import { kitFor } from './kit';
import { lengthValue, otherLengths, toleranceValue } from './length';
import { isSourced, isWafer, kindDescription, type Valve } from './patterns';

function endFlange(valve: Valve, flange: FlangeRow, facing: Facing): Section {
  const link = {
    nps: flange.nps,
    class: flange.class,
    type: isIron(flange) ? 'BL' : 'WN',
    series: isLarge(flange) ? flange.series : undefined,
    ends: facing,
  };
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
  const flange = findFlange({ nps: valve.nps, class: valve.class });
  const common = {
    main: lengthValue(valve),
    description: kindDescription(valve),
    notes: flange && isIron(flange) ? ironWarnings(flange) : [],
    actions: [{ label: 'Identify a valve with a tape', href: '/identify' }],
  };
  const lengths = { title: 'Lengths by end and pattern', grid: otherLengths(valve) };
  if (!isSourced(valve)) return { ...common, sections: [{ ...lengths, values: [] }] };

  const { ends } = valve;
  return {
    ...common,
    drawing: valveDrawing(valve, flange),
    sections: [
      { ...lengths, values: [toleranceValue(valve)] },
      fitUp(valve, flange, assumptions),
      ...(flange && ends !== 'BW' ? [kitFor(valve, flange, ends), endFlange(valve, flange, ends)] : []),
    ],
  };
}
