import table from './advance-widths.json';
import type { MeasureText } from './types';

const widths: Record<string, number> = table.widths;

/** By the drawing font's advance widths, which `npm run fonts` lists. Painters neither kern nor join letters. */
export const measureText: MeasureText = (text) => {
  let units = 0;
  for (let index = 0; index < text.length; index++) units += widths[text.charAt(index)] ?? table.unitsPerEm;
  return units / table.unitsPerEm;
};
