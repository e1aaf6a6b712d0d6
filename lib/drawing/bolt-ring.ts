import { boltAngle, circle, crossLines, placed, polar, revolve } from './shapes';
import type { Mark, MeasureText, Point, Scene, SceneText } from './types';

/** Above this count a number no longer fits inside its bolt. */
const MOST_NUMBERED_INSIDE = 24;
const NUMBER_OFFSET = 18;

function arrowhead(from: Point, to: Point): Point[] {
  const back = (Math.atan2(from[1] - to[1], from[0] - to[0]) * 180) / Math.PI;
  return [to, polar(to, 12, back - 18), polar(to, 12, back + 18)];
}

/** The positions of the bolt in hand, and of those done in this pass. */
export type Progress = { position?: number; done: readonly number[] };

/** A flange face on which each bolt carries its step. `order` lists positions, clockwise from the top. */
export function layOutBoltRing(
  order: readonly number[],
  side: number,
  measure: MeasureText,
  progress?: Progress,
): Scene {
  const count = order.length;
  const center: Point = [side / 2, side / 2];
  const inside = count <= MOST_NUMBERED_INSIDE;
  const radius = side / 2 - (inside ? 30 : progress ? 20 : 36);
  const pitch = (2 * Math.PI * radius) / count;
  const boltRadius = inside ? Math.min(19, pitch * 0.44) : Math.min(6, pitch * 0.3);
  const size = inside ? Math.min(20, boltRadius * 1.15) : Math.min(14, pitch * 1.06);
  // The scene's y axis points down, so the angle changes sign.
  const at = (position: number, distance: number) => polar(center, distance, -boltAngle(position - 1, count));

  // On a crowded ring the guide's large type says the number, and the others would only hide the hand.
  const numbered = progress && !inside ? [] : order;
  const texts = numbered.map((position, index): SceneText => {
    const turnsInward = pitch < 24 && position % 2 === 0;
    const [x, y] = at(position, radius + (inside ? 0 : turnsInward ? -NUMBER_OFFSET : NUMBER_OFFSET));
    const text = String(index + 1);
    return { text, x: x - (measure(text) * size) / 2, baseline: y + size * 0.36, size, tone: 'ink' };
  });

  const bolts = order.map((position) => circle(at(position, radius), boltRadius));
  const bore = radius - (inside ? 28 : 34);
  const face: Mark[] = [
    { role: 'body', outlines: [circle(center, side / 2 - 4)] },
    { role: 'void', outlines: [circle(center, bore)] },
    { role: 'center', outlines: [circle(center, radius), ...crossLines(center, bore)] },
    { role: 'void', outlines: bolts },
  ];
  const scene = (...marks: Mark[]) => ({ width: side, height: side, marks: [...face, ...marks], texts });
  if (!progress) {
    const firstCross = order.slice(0, 4).map((position) => at(position, bore - 4));
    return scene(
      { role: 'dimension', outlines: [firstCross] },
      {
        role: 'arrow',
        outlines: firstCross.slice(1).map((to, index) => arrowhead(firstCross[index] ?? to, to)),
      },
      { role: 'trim', outlines: bolts.slice(0, 4) },
    );
  }

  // A clock's hand from the center, so that the hole is plain however close its neighbors are.
  const { position, done } = progress;
  const ticks: Mark = {
    role: 'solid',
    outlines: done.map((each) =>
      circle(at(each, inside ? radius - boltRadius - 5 : radius), inside ? 3 : boltRadius),
    ),
  };
  if (!position) return scene(ticks);
  const tip = radius - boltRadius - 5;
  const hand = placed(
    revolve([
      [0, tip],
      [7, tip - 26],
      [3, tip - 26],
      [5, 0],
    ]),
    -boltAngle(position - 1, count) - 90,
    center,
  );
  return scene(
    ticks,
    { role: 'arrow', outlines: [hand, circle(center, 8), circle(at(position, radius), boltRadius + 4)] },
    { role: 'trim', outlines: [circle(at(position, radius), boltRadius)] },
  );
}
