import { Allow, parse as parsePartial } from 'partial-json';
import * as v from 'valibot';
import type { Storage } from './storage';

const FORMAT_VERSION = 1;

const Envelope = v.object({ version: v.optional(v.unknown()), data: v.optional(v.unknown()) });

/** Keeps the valid part of whatever a file holds, and fills in defaults for the rest. */
export type Salvage<State> = v.GenericSchema<unknown, State>;

export type Loaded<State> = { state: State; canWrite: boolean };

const serialize = (state: unknown) => JSON.stringify({ version: FORMAT_VERSION, data: state });

function attempt<T>(action: () => T): T | undefined {
  try {
    return action();
  } catch {
    return undefined;
  }
}

/** Tries twice. False when both tries fail. */
export function saveFile(storage: Storage, name: string, state: unknown): boolean {
  const write = () => (storage.write(name, serialize(state)), true);
  return attempt(write) ?? attempt(write) ?? false;
}

/** Text that was cut short still yields its complete entries. */
const parseText = (text: string): unknown =>
  attempt(() => JSON.parse(text)) ?? attempt(() => parsePartial(text, Allow.ARR | Allow.OBJ));

/** A file that cannot be read, cannot be set aside or comes from a newer version is never written to. */
export function loadFile<State>(storage: Storage, name: string, salvage: Salvage<State>): Loaded<State> {
  const defaults = v.parse(salvage, undefined);
  const found = attempt(() => ({ text: storage.read(name) }));
  if (found?.text === undefined) return { state: defaults, canWrite: found !== undefined };

  const parsed = parseText(found.text);
  const { version, data } = v.is(Envelope, parsed) ? parsed : {};
  if (typeof version === 'number' && version > FORMAT_VERSION) return { state: defaults, canWrite: false };

  const state = v.parse(salvage, Array.isArray(parsed) ? parsed : data);
  if (serialize(state) === found.text) return { state, canWrite: true };
  const isSetAside = attempt(() => (storage.rename(name, `${name}.damaged-${Date.now()}`), true)) ?? false;
  if (isSetAside) saveFile(storage, name, state);
  return { state, canWrite: isSetAside };
}

/** An object whose bad fields each fall back alone. */
export function salvagedObject<Entries extends v.ObjectEntries>(entries: Entries) {
  const schema = v.object(entries);
  return v.fallback(schema, () => v.parse(schema, {}));
}

/** A list that keeps its valid entries, once each. */
export function salvagedList<Entry>(
  entry: Salvage<Entry>,
  keyOf: (entry: Entry) => string,
  limit = Infinity,
) {
  const validEntries = (entries: unknown[]) => {
    const kept = new Map<string, Entry>();
    for (const each of entries) {
      const result = v.safeParse(entry, each);
      if (result.success && !kept.has(keyOf(result.output))) kept.set(keyOf(result.output), result.output);
    }
    return [...kept.values()].slice(0, limit);
  };
  return v.fallback(v.pipe(v.array(v.unknown()), v.transform(validEntries)), []);
}
