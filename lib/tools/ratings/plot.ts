import { circle, line, rect } from '@/lib/drawing/shapes';
import type { Mark, MeasureText, Outline, Point, Scene, SceneText } from '@/lib/drawing/types';
import { withThousands } from '@/lib/units/numbers';
import type { Chart } from './chart';
import { SCALES } from './scales';

type Canvas = { width: number; height: number; textSize: number; measure: MeasureText };

const MARGIN = 12;
const LABEL_SPACE = 5;
const DOT_RADIUS = 6;
const PEN = { chosen: 4, other: 1.5 };

/** The multiples of a round step that fall in a range, at most about `count` of them. */
function ticks(from: number, to: number, count: number): number[] {
  const least = (to - from) / count;
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * ([1, 2, 2.5, 5].find((factor) => factor * power >= least) ?? 10);
  const first = Math.ceil(from / step);
  return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, index) => (first + index) * step + 0);
}

/** A line as an area, since every line's pen is a hairline and these must read in sunlight. */
const thickLine = (points: readonly Point[], thickness: number): Outline[] =>
  points.slice(1).map(([x2, y2], index): Point[] => {
    const [x1, y1] = points[index] ?? [x2, y2];
    const scale = thickness / 2 / Math.hypot(x2 - x1, y2 - y1);
    const [dx, dy] = [(x2 - x1) * scale, (y2 - y1) * scale];
    // Each piece runs a little past its ends, to close the corners.
    const [ex, ey] = [dx / 4, dy / 4];
    return [
      [x1 - ex + dy, y1 - ey - dx],
      [x2 + ex + dy, y2 + ey - dx],
      [x2 + ex - dy, y2 + ey + dx],
      [x1 - ex - dy, y1 - ey + dx],
    ];
  });

function heightAt(points: readonly Point[], x: number): number {
  const next = Math.max(
    1,
    points.findIndex((point) => point[0] >= x),
  );
  const [[x1, y1] = [0, 0], [x2, y2] = [1, 0]] = points.slice(next - 1);
  return y1 + ((y2 - y1) * (x - x1)) / (x2 - x1);
}

export function layOutPlot({ unit, hottest, curves, dot }: Chart, canvas: Canvas): Scene {
  const { width, height, textSize: size, measure } = canvas;
  const { coldest, degrees, gauge } = SCALES[unit];
  const widthOf = (text: string) => measure(text) * size;
  const text = (words: string, center: Point, tone: SceneText['tone']): SceneText => ({
    text: words,
    x: center[0] - widthOf(words) / 2,
    baseline: center[1] + size * 0.36,
    size,
    tone,
  });

  const most = 1.06 * Math.max(dot?.[1] ?? 0, ...curves.map(({ points }) => points[0]?.[1] ?? 0));
  const [top, bottom] = [size * 1.9, height - size * 1.7];
  const pressures = ticks(0, most, Math.min(6, (bottom - top) / (size * 2)));
  const pressureText = (amount: number) => withThousands(String(amount));
  const left =
    MARGIN + Math.max(widthOf(gauge), ...pressures.map((each) => widthOf(pressureText(each)))) + LABEL_SPACE;
  const right = width - MARGIN - size * 2;
  const x = (at: number) => left + ((at - coldest) / (hottest - coldest)) * (right - left);
  const y = (amount: number) => bottom - (amount / most) * (bottom - top);
  const temperatures = ticks(coldest, hottest, Math.min(8, (right - left) / (size * 3)));

  const placed = curves.map((curve) => ({
    ...curve,
    points: curve.points.map(([at, amount]): Point => [x(at), y(amount)]),
  }));
  const center: Point | undefined = dot && [x(dot[0]), y(dot[1])];

  // Names sit on their curves in two columns, since neighbors can be closer than a line of text, and clear of the dot.
  const column = widthOf('2500') + 2 * LABEL_SPACE;
  const start =
    center && center[0] < left + 2 * column + DOT_RADIUS ? center[0] + 2 * DOT_RADIUS : left + LABEL_SPACE;
  const names = placed.map((curve, index) => {
    const across = start + column * (0.5 + (index % 2));
    return { ...curve, at: [across, heightAt(curve.points, across)] as Point };
  });
  const patches = names.map(({ class: name, at }) => {
    const [dx, dy] = [widthOf(name) / 2 + 3, size * 0.45];
    return rect(at[0] - dx, at[1] - dy, at[0] + dx, at[1] + dy);
  });
  const lines = (isChosen: boolean) =>
    placed
      .filter((curve) => curve.isChosen === isChosen)
      .flatMap(({ points }) => thickLine(points, isChosen ? PEN.chosen : PEN.other));

  const marks: Mark[] = [
    {
      role: 'hidden',
      outlines: [
        ...pressures.slice(1).map((amount) => line([left, y(amount)], [right, y(amount)])),
        ...temperatures.map((at) => line([x(at), top], [x(at), bottom])),
      ],
    },
    {
      role: 'edge',
      outlines: [
        [
          [left, top],
          [left, bottom],
          [right, bottom],
        ],
      ],
    },
    { role: 'dimension', outlines: center ? [[[left, center[1]], center, [center[0], bottom]]] : [] },
    { role: 'solid', outlines: lines(false) },
    { role: 'arrow', outlines: lines(true) },
    { role: 'patch', outlines: patches },
    { role: 'trim', outlines: center ? [circle(center, DOT_RADIUS)] : [] },
  ];
  const beforeAxis = (words: string, level: number) =>
    text(words, [left - LABEL_SPACE - widthOf(words) / 2, level], 'muted');
  const underAxis = (words: string, across: number) => text(words, [across, bottom + size], 'muted');
  const texts = [
    beforeAxis(gauge, size * 0.8),
    ...pressures.map((amount) => beforeAxis(pressureText(amount), y(amount))),
    ...temperatures.map((at) => underAxis(String(at), x(at))),
    underAxis(degrees, right + size * 2),
    ...names.map(({ class: name, at, isChosen }) => text(name, at, isChosen ? 'accent' : 'ink')),
  ];
  return { width, height, marks, texts };
}
