import { DimensionLines } from './dimension-lines';
import { arc, boltAngle, circle, isCircle, line, placed, polar, rect } from './shapes';
import type { Mark, MeasureText, Outline, Point, Scene } from './types';

/** In points at a scale of 1. The pictures are drawn about the middle of the room under the caption, y down. */
export const TAPE_PICTURE = { width: 112, height: 80 };
const CAPTION_SIZE = 13;
const CAPTION_BASELINE = 14;
const MIDDLE: Point = [56, 49];

const ORIGIN: Point = [0, 0];
const RIM = 27;
const BOLT_CIRCLE = 20.5;
const FACE = 14;
const HOLES = 8;

const mark = (role: Mark['role'], ...outlines: Outline[]): Mark => ({ role, outlines });
const hole = (index: number) => polar(ORIGIN, BOLT_CIRCLE, boltAngle(index, HOLES));

/** A dimension at `level`, turned about the middle by `degrees`. */
function tape(from: Point, to: Point, level: number, { upright = false, degrees = 0 } = {}): Mark[] {
  const drawn = new DimensionLines();
  drawn.span(from, to, level, upright);
  const turned = (outline: Outline) => (isCircle(outline) ? outline : placed(outline, degrees));
  return [
    mark('dimension', ...[...drawn.extensions, ...drawn.spans].map(turned)),
    mark('arrow', ...drawn.arrows.map(turned)),
  ];
}

const flangeFace = (holes: Mark['role'] = 'void', face: Mark['role'] = 'body') => [
  mark('body', circle(ORIGIN, RIM)),
  mark(face, circle(ORIGIN, FACE)),
  mark('void', circle(ORIGIN, 8)),
  mark(holes, ...Array.from({ length: HOLES }, (_, index) => circle(hole(index), 3))),
];

const pipeEnd = (radius: number) => [
  mark('metal', circle(ORIGIN, radius)),
  mark('void', circle(ORIGIN, radius - 7)),
];

const diameterBeside = (radius: number) => tape([0, -radius], [0, radius], RIM + 14, { upright: true });

const PICTURES = {
  valveLength: () => [
    mark(
      'body',
      rect(-30, -6, 30, 8),
      rect(-9, -14, 9, 12),
      rect(-1.5, -26, 1.5, -14),
      rect(-13, -27, 13, -24),
    ),
    mark('body', rect(-35, -13, -29, 15), rect(29, -13, 35, 15), rect(-38, -7, -35, 9), rect(35, -7, 38, 9)),
    ...tape([-38, 9], [38, 9], 23),
  ],
  boltHoles: () => flangeFace('arrow'),
  flangeOd: () => [...flangeFace(), ...diameterBeside(RIM)],
  boltCircle: () => [
    ...flangeFace(),
    ...tape([-BOLT_CIRCLE, 0], [BOLT_CIRCLE, 0], 0, { degrees: -180 / HOLES }),
  ],
  chord() {
    const center: Point = [0, 60];
    const [left, right] = [polar(center, 58, -112.5), polar(center, 58, -67.5)];
    return [
      mark('body', [...arc(center, 74, 74, -128, -52, 4), ...arc(center, 42, 42, -52, -128, 4)]),
      mark('void', circle(left, 7), circle(right, 7)),
      ...tape(left, right, -22),
    ];
  },
  thickness: () => [
    mark('ghost', rect(-46, -7, -20, 17), rect(-20, -17, -6, 27), rect(-6, -8, -3, 18)),
    mark('body', rect(-1, -8, 2, 18), rect(2, -17, 16, 27), [
      [16, -11],
      [30, -7],
      [46, -7],
      [46, 17],
      [30, 17],
      [16, 21],
    ]),
    ...tape([2, -17], [16, -17], -25),
  ],
  stud: () => [
    mark('body', rect(-40, -12, 22, 12)),
    mark('edge', ...[-2, 3, 8, 13, 18].map((x) => line([x, -12], [x + 2, 12]))),
    mark('body', rect(-30, -20, -8, 20)),
    mark('edge', line([-30, -9], [-8, -9]), line([-30, 9], [-8, 9])),
    ...tape([22, -12], [22, 12], 36, { upright: true }),
  ],
  raisedFace: () => [...flangeFace('void', 'trim'), ...diameterBeside(FACE)],
  pipeOd: () => [...pipeEnd(RIM), ...diameterBeside(RIM)],
  wrap: () => [
    ...pipeEnd(22),
    mark('dimension', arc(ORIGIN, 27, 27, -85, 250)),
    mark('arrow', [polar(ORIGIN, 27, 268), polar(ORIGIN, 24, 248), polar(ORIGIN, 31, 250)]),
  ],
  wall: () => [...pipeEnd(RIM), ...tape([RIM - 7, 0], [RIM, 0], 0)],
};
export type TapePicture = keyof typeof PICTURES;

export function layOutTapePicture(
  picture: TapePicture,
  caption: string,
  scale: number,
  measure: MeasureText,
): Scene {
  const at = ([x, y]: Point): Point => [(x + MIDDLE[0]) * scale, (y + MIDDLE[1]) * scale];
  const moved = (outline: Outline) =>
    isCircle(outline) ? circle(at(outline.center), outline.radius * scale) : outline.map(at);
  const width = TAPE_PICTURE.width * scale;
  const size = CAPTION_SIZE * scale;
  return {
    width,
    height: TAPE_PICTURE.height * scale,
    marks: PICTURES[picture]().map(({ role, outlines }) => ({ role, outlines: outlines.map(moved) })),
    texts: [
      {
        text: caption,
        x: (width - measure(caption) * size) / 2,
        baseline: CAPTION_BASELINE * scale,
        size,
        tone: 'ink',
      },
    ],
  };
}
