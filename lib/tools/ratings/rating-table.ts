import type { Value } from '@/lib/figures/types';
import { calculated, value } from '@/lib/figures/value';
import { NOT_IN_APP, type Unit } from '@/lib/units/reading';
import { mayGraphitize, ownLimit, type Material } from './materials';
import { isConverted, ratingAt, tableSteps, testLimit } from './rating';
import { ambientText, degreesText, SCALES } from './scales';
import type { Rated } from './service';

export function tableValues({ material, class: pressureClass, unit }: Rated): Value[] {
  return tableSteps(material, unit).map((degrees, index) => {
    const rating = ratingAt(material, pressureClass, degrees, unit);
    const notes = [
      degrees === ownLimit(material, unit) && `The limit of ${material.material}`,
      mayGraphitize(material, degrees, unit) && 'Not advised for long service',
      rating?.method,
    ];
    return value(
      `rating_${degrees}`,
      index === 0 ? ambientText(unit) : degreesText(degrees, unit),
      rating?.reading ?? NOT_IN_APP,
      rating?.basis ?? calculated('no figure'),
      { note: notes.filter(Boolean).join(' · ') || undefined },
    );
  });
}

export function testValue({ material, class: pressureClass, unit }: Rated): Value {
  const { reading, basis, method } = testLimit(material, pressureClass, unit);
  return value('test_pressure', `Class ${pressureClass} flange’s limit`, reading, basis, {
    note: `Not the system’s test pressure, which the piping code and the weakest part set. ${method}`,
  });
}

const CAUTIONS: Record<Material['cautions'][number], (name: string, unit: Unit) => string | undefined> = {
  graphite: (name, unit) =>
    `Above ${degreesText(SCALES[unit].graphiteAbove, unit)}, long service can turn the carbide in ${name} to graphite.`,
  tempered: (name) => `${name} must be normalized and tempered.`,
  brittle: (name) => `${name} may turn brittle in warm service.`,
  // Said beside the answer.
  limit_unknown: () => undefined,
  killed_in_valves: (name, unit) =>
    `In a valve, ${name} above ${degreesText(unit === 'in' ? 850 : 455, unit)} must be killed steel.`,
  lower_in_valves: (name, unit) =>
    `In a valve, ${name} stops at ${degreesText(unit === 'in' ? 650 : 345, unit)}.`,
};

export function ratingNotes({ material, class: pressureClass, unit }: Rated): string[] {
  const { class150, others } = SCALES[unit].leaksAbove;
  const leaksAbove = pressureClass === '150' ? class150 : others;
  const notes = [
    isConverted(material, unit) &&
      `This app has no psig table for group ${material.group}, so its figures are converted from the bar table and rounded down.`,
    'A standard-class steel valve (B16.34) shares these figures. Soft seats usually limit it well below them.',
    ...material.cautions.map((caution) => CAUTIONS[caution](material.material, unit)),
    tableSteps(material, unit).some((degrees) => degrees > leaksAbove) &&
      `Above ${degreesText(leaksAbove, unit)}, a Class ${pressureClass} joint may leak under pipe loads or uneven heat.`,
    'The temperature is the metal’s, and pressures are gauge. Never interpolate between classes.',
    material.group === '1.1' && 'Unconfirmed: B16.47 flanges in Classes 150 to 900 have the same ratings.',
  ];
  return notes.filter((note) => typeof note === 'string');
}
