import { sourceNames } from '@/lib/data/sources';
import type { Value } from './types';
import { confidenceLine } from './wording';

type Entry = { confidence: string; cite: string; sources: string[]; labels: string[] };

/** Groups the figures that rest on the same thing. */
export function provenance(values: Value[]): Entry[] {
  const entries = new Map<string, Entry>();
  for (const { label, basis, reading } of values) {
    if (reading.kind === 'missing') continue;
    const confidence = confidenceLine(basis);
    const key = [confidence, basis.cite, basis.sources].join('|');
    const entry = entries.get(key) ?? {
      confidence,
      cite: basis.cite,
      sources: sourceNames(basis.sources),
      labels: [],
    };
    entry.labels.push(label);
    entries.set(key, entry);
  }
  return [...entries.values()];
}
