import type { Caption } from '@/lib/drawing/captions';
import { layOut, type Frame } from '@/lib/drawing/layout';
import type { Drawing } from '@/lib/drawing/types';
import { formatReading, type Notation } from '@/lib/units/reading';
import type { Value } from './types';
import { isUnconfirmed, UNCONFIRMED } from './wording';

const AFTER_TAP: Record<Notation, Notation> = { decimal: 'fraction', fraction: 'decimal', mm: 'mm' };

/** A caption always comes from its value, never from the geometry. A missing value gets none. */
function captionFor(values: Value[], valueId: string, notation: Notation): Caption | undefined {
  const value = values.find(({ id }) => id === valueId);
  if (!value || value.reading.kind === 'missing') return undefined;
  return {
    label: value.caption ?? value.label,
    figure: formatReading(value.reading, notation),
    otherFigure: formatReading(value.reading, AFTER_TAP[notation]),
    flag: isUnconfirmed(value) ? UNCONFIRMED : undefined,
  };
}

export const sceneOf = (drawing: Drawing, values: Value[], notation: Notation, frame: Frame) =>
  layOut(drawing, (valueId) => captionFor(values, valueId, notation), frame);

/** Canvas text is invisible to a screen reader, so the same captions are offered as words. */
export const spokenCaptions = (drawing: Drawing, values: Value[], notation: Notation) =>
  drawing.dimensions
    .flatMap(({ valueId }) => captionFor(values, valueId, notation) ?? [])
    .map(({ label, figure, flag }) => `${label} ${figure}${flag ? ` ${flag}` : ''}`)
    .join(', ');
