import { sourceNames } from '@/lib/data/sources';
import type { Notation } from '@/lib/units/reading';
import type { Value } from './types';
import { confidenceLine } from './wording';

type Footing = { confidence: string; cite: string; sources: string[]; labels: string[] };

/** Groups the figures that rest on the same thing. */
export function provenance(values: Value[], notation: Notation): Footing[] {
  const footings = new Map<string, Footing>();
  for (const { label, basis, reading } of values) {
    if (reading.kind === 'missing') continue;
    const confidence = confidenceLine(basis, notation);
    // A row's sources back its other figures, not one that no table confirms.
    const sources = basis.status === 'recalled' ? [] : sourceNames(basis.sources);
    const key = [confidence, basis.cite, sources].join('|');
    const footing = footings.get(key) ?? {
      confidence,
      cite: basis.cite,
      sources,
      labels: [],
    };
    footing.labels.push(label);
    footings.set(key, footing);
  }
  return [...footings.values()];
}

export const SOURCES_NOTE =
  'A source may cover only part of a row, and sources that copy one another count as one.';
