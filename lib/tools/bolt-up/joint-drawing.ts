import { required } from '@/lib/data/table';
import { line, rect, shape, span } from '@/lib/drawing/shapes';
import type { Drawing, Point } from '@/lib/drawing/types';
import type { Figure } from '@/lib/figures/types';
import { isIron, isLarge, type Flange } from '@/lib/parts/flange';
import { faceHeight } from '@/lib/parts/flange-values';
import { faceSpacing, USUAL_GASKET, washerThickness, type Joint } from '@/lib/parts/joint';

const inchesOf = ({ reading }: Figure, otherwise: number) =>
  reading.kind === 'length' ? reading.inches : otherwise;

/** From the gasket face to the back of the rim, and how much of that is the raised or RTJ face. */
function depthOf({ row, type, facing }: Flange, isFar: boolean) {
  if (isIron(row)) return { face: row.rf_height ?? 0, depth: row.thickness_incl_rf };
  const face = type === 'LJ' ? 0 : inchesOf(faceHeight(row, facing), row.rf_height);
  return {
    face,
    depth: face + (isFar && type === 'BL' && isLarge(row) ? row.blind_thickness : row.thickness),
  };
}

/** One stud in section, lying level through the rims of the two flanges and whatever is between them. */
export function jointDrawing(joint: Joint): Drawing {
  const { flange, insert, laps, washers, fastener } = joint;
  const { row, facing } = flange;
  const stud = row.bolt_dia;
  const belowStud = (diameter: number) => (diameter - row.bolt_circle) / 2;
  const rim = belowStud(row.od);
  const faceEdge = facing === 'FF' ? rim : Math.min(belowStud(row.rf_dia ?? row.od), -stud * 0.75);
  const floor = Math.min(faceEdge, -stud) - stud * 1.5;
  const least = stud * 0.17;

  // The stack, from left to right.
  let x = 0;
  const next = (width: number): [number, number] => [x, (x += width)];
  const washer = (isThere: boolean) =>
    next(isThere ? Math.max(inchesOf(washerThickness(joint), 0), least) : 0);
  const lap = () => next(flange.type === 'LJ' ? Math.max(laps ? inchesOf(laps, 0) / 2 : 0, least * 2) : 0);
  const seal = () => next(Math.max(inchesOf(faceSpacing(joint, USUAL_GASKET, 1), 0), least));
  const [near, far] = [depthOf(flange, false), depthOf(flange, true)];
  const nuts = [next(fastener === 'stud' ? stud : stud * 0.65)];
  const washerSpans = [washer(washers?.count === 2)];
  const [nearBack, nearFace] = next(near.depth);
  const lapSpans = [lap()];
  const seals = [seal()];
  const held = insert && next(Math.max(inchesOf(insert.thickness, stud), least));
  if (held) seals.push(seal());
  lapSpans.push(lap());
  const [farFace, farBack] = next(far.depth);
  washerSpans.push(washer(Boolean(washers?.count)));
  nuts.push(next(stud));

  const block = ([from, to]: [number, number], low: number, high: number) =>
    to > from ? [rect(from, low, to, high)] : [];
  function section(back: number, front: number, face: number, hasHub: boolean): Point[] {
    const way = Math.sign(front - back);
    const step = front - way * (face && Math.max(face, least));
    const hubTop = Math.max(floor + stud * 0.6, Math.min(faceEdge, -stud * 1.15));
    const hub: Point[] = hasHub
      ? [
          [back - way * stud * 1.2, floor],
          [back - way * stud * 1.2, floor + stud * 0.25],
          [back, hubTop],
        ]
      : [[back, floor]];
    return [...hub, [back, rim], [step, rim], [step, faceEdge], [front, faceEdge], [front, floor]];
  }
  const [start, end] = fastener === 'stud' ? [-least, x + least] : [required(nuts[0])[1], x + least];
  const pitch = Math.max(stud / 4, x / 70);
  const threads = Array.from({ length: Math.floor((end - start) / pitch) }, (_, turn) =>
    line([start + (turn + 0.3) * pitch, -stud / 2], [start + (turn + 0.7) * pitch, stud / 2]),
  );
  const sealTop = facing === 'FF' ? -stud * 0.6 : faceEdge;
  return {
    shapes: [
      shape(
        'metal',
        section(nearBack, nearFace, near.face, !isIron(row) || flange.type !== 'BL'),
        section(farBack, farFace, far.face, flange.type !== 'BL'),
      ),
      shape('body', ...lapSpans.flatMap((each) => block(each, floor, faceEdge))),
      shape(
        'void',
        ...[
          [nearBack, nearFace - near.face],
          [farFace + far.face, farBack],
        ].flatMap(([from = 0, to = 0]) => block([from, to], -row.hole_dia / 2, row.hole_dia / 2)),
      ),
      shape('trim', ...(held ? block(held, floor, -stud * 0.62) : [])),
      shape(
        'solid',
        ...seals.flatMap((each) =>
          block(
            each,
            facing === 'RTJ' ? sealTop - stud : floor,
            facing === 'RTJ' ? sealTop - stud * 0.3 : sealTop,
          ),
        ),
      ),
      shape('body', rect(start, -stud / 2, end, stud / 2)),
      shape('edge', ...threads),
      shape('solid', ...washerSpans.flatMap((each) => block(each, -stud, stud))),
      shape('body', ...nuts.flatMap((each) => block(each, -stud * 0.88, stud * 0.88))),
      shape(
        'edge',
        ...nuts.flatMap(([from, to]) =>
          [-0.4, 0.4].map((side) => line([from, side * stud], [to, side * stud])),
        ),
      ),
    ],
    dimensions: [
      span('stud_length', 'above', [start, stud / 2], [end, stud / 2]),
      ...(held ? [span('insert', 'below', [held[0], floor], [held[1], floor])] : []),
    ],
    toScale: false,
  };
}
