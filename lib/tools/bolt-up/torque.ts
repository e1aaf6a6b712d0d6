import { optionsOf } from '@/lib/catalog/axes';
import type { BoltRow } from '@/lib/data/bolts';

export const NUT_FACTORS = optionsOf({ '0.15': 'K 0.15', '0.18': 'K 0.18', '0.20': 'K 0.20' });
export const GRADES = optionsOf({ B7: 'B7', B7M: 'B7M' });
const STRESSES_KSI = [20, 30, 40, 50, 60];
const MOST_OF_YIELD = 0.7;

export const TORQUE_CITE = {
  in: 'Calculated, PCC-1-2019 Appendix O method.\nT = K × D × F ÷ 12, with D in inches and F = stress × root area, in pounds.',
  mm: 'Calculated, PCC-1-2019 Appendix O method.\nT = K × D × F, with D in meters and F = stress × root area, in newtons.',
};
export const TORQUE_WARNING =
  'No stress is recommended. The limit of 70% of yield protects the stud alone: the gasket maker’s figure and the site’s procedure come first.';

/** ft-lb, for a diameter in inches and an area in in². */
export const torque = (diameter: number, area: number, stressKsi: number, nutFactor: number) =>
  (nutFactor * diameter * stressKsi * 1000 * area) / 12;

/** Least yield strength under ASTM A193. */
const yieldKsi = (grade: string, diameter: number) => (grade === 'B7M' ? 80 : diameter <= 2.5 ? 105 : 95);

/** One row for each stress. A stress above 70% of yield has no torque. */
export const torqueRows = (bolt: BoltRow, grade: string, nutFactor: number) =>
  STRESSES_KSI.map((stressKsi) => ({
    stressKsi,
    footPounds:
      stressKsi <= MOST_OF_YIELD * yieldKsi(grade, bolt.bolt_dia)
        ? torque(bolt.bolt_dia, bolt.root_area_in2, stressKsi, nutFactor)
        : undefined,
  }));
