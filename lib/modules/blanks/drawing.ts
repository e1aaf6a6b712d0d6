import type { BlankRow } from '@/lib/data/blanks';
import { circle, crossLines, rect, shape, span, thinnest } from '@/lib/drawing/shapes';
import type { Drawing, Point } from '@/lib/drawing/types';

/** The face, with the plate in section below it. The first disc is at the origin. */
export function blankDrawing(row: BlankRow, type: string): Drawing {
  const radius = row.od / 2;
  const isSpectacle = type === 'spectacle';
  const second: Point = [row.centerline, 0];
  const end = isSpectacle ? row.centerline + radius : radius + Math.max(radius * 0.8, 2.5);
  const bar = isSpectacle ? row.web_width / 2 : Math.max(radius * 0.13, 0.45);
  const openingAt = isSpectacle ? row.centerline : 0;
  const thickness = Math.max(row.thickness, thinnest(end + radius) * 1.3);
  const top = -radius - (end + radius) * 0.07;
  const bottom = top - thickness;
  const isOpen = type !== 'paddle';
  const smallHole = isSpectacle
    ? circle([row.centerline / 2, 0], (row.centerline - row.od) / 2)
    : circle([end - bar * 1.3, 0], bar * 0.5);
  const opening = [openingAt - row.id / 2, openingAt + row.id / 2] as const;
  return {
    shapes: [
      shape(
        'body',
        circle([0, 0], radius),
        rect(0, -bar, isSpectacle ? row.centerline : end, bar),
        ...(isSpectacle ? [circle(second, radius)] : []),
      ),
      shape('metal', rect(-radius, bottom, end, top)),
      shape(
        'void',
        ...(isOpen
          ? [circle([openingAt, 0], row.id / 2), smallHole, rect(opening[0], bottom, opening[1], top)]
          : []),
      ),
      shape(
        'center',
        ...crossLines([0, 0], radius * 1.05),
        ...(isSpectacle ? crossLines(second, radius * 1.05) : []),
      ),
    ],
    dimensions: [
      span('thickness', 'right', [end, bottom], [end, top]),
      span(
        'od',
        isSpectacle ? 'below' : 'above',
        [-radius, isSpectacle ? bottom : 0],
        [radius, isSpectacle ? bottom : 0],
      ),
      ...(isOpen ? [span('id', 'below', [opening[0], bottom], [opening[1], bottom])] : []),
      ...(isSpectacle
        ? [
            span('centerline', 'above', [0, radius], [row.centerline, radius]),
            span('web_width', 'right', [row.centerline / 2, -bar], [row.centerline / 2, bar]),
          ]
        : []),
    ],
    toScale: false,
  };
}
