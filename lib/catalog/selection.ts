import { turn, type Turn } from './turn';
import type { Axis, Catalog, Choice, Item } from './types';

/** A wheel that has not stepped for this long is at rest. With no table in sight, it waits for one more tap. */
export const REST_MS = { watched: 150, unwatched: 350 };

/**
 * What one screen's wheels are on. It stands outside React, so that a step renders only the views that watch the
 * `live` item; those that watch the `rested` one catch up when the wheels stop.
 */
export function createSelection(catalog: Catalog, first: Item) {
  let live = first;
  let rested = first;
  // All turns of one wheel start from the same item, so passing NPS 22 does not lose Class 900.
  let run: { axis: Axis; from: Choice } | undefined;
  let restMs = REST_MS.unwatched;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const listeners = new Set<() => void>();
  const announce = () => listeners.forEach((listener) => listener());

  function rest() {
    clearTimeout(timer);
    rested = live;
    announce();
  }

  return {
    catalog,
    live: () => live,
    rested: () => rested,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    turn(axis: Axis, value: string): Turn {
      if (run?.axis !== axis) run = { axis, from: live.choice };
      const result = turn(catalog, run.from, axis, value);
      live = result.item;
      clearTimeout(timer);
      timer = setTimeout(rest, restMs);
      announce();
      return result;
    },
    /** For an item named whole, by a link or a table's cell. */
    show(item: Item) {
      run = undefined;
      live = item;
      rest();
    },
    rest,
    /** Tells whether what follows the rested item can be seen. */
    setWatched(isWatched: boolean) {
      restMs = REST_MS[isWatched ? 'watched' : 'unwatched'];
      if (isWatched && live !== rested) rest();
    },
  };
}

export type Selection = ReturnType<typeof createSelection>;
