import { circle, flipX, placed, rect, shape } from '@/lib/drawing/shapes';
import type { Point, Shape } from '@/lib/drawing/types';
import { flatCover, withBonnet } from './bonnets';
import type { Body, Proportions } from './proportions';
import { belly } from './globe';

const OPEN_DEGREES = 30;

export function swingCheck(proportions: Proportions): Body {
  const { bore, wall, rim, size } = proportions;
  const { reach, insideLower, outside } = belly(proportions);
  const lower = [...flipX(insideLower).reverse(), ...insideLower];
  const seatX = -reach * 0.48;
  const hinge: Point = [seatX + wall * 1.3, bore * 1.22];
  const hung = (x1: number, y1: number, x2: number, y2: number) =>
    placed(rect(x1, y1, x2, y2), OPEN_DEGREES, hinge);
  // Upstream of the seat the passage is plain bore; the belly is all downstream.
  const chamber = [...lower, ...placed(lower, 180)].map(([x, y]): Point => [Math.max(x, seatX), y]);
  const body: Body = {
    reach,
    metal: [outside],
    passages: [
      chamber,
      [
        [-reach, bore],
        [seatX, bore * 0.8],
        [0, 0],
        [seatX, -bore * 0.8],
        [-reach, -bore],
      ],
    ],
    parts: [
      shape(
        'trim',
        hung(-wall * 0.3, 0, wall * 0.3, -bore * 1.35),
        hung(-wall * 1.2, -bore * 0.3, -wall * 0.3, -bore * 2.14),
        circle(hinge, wall * 0.6),
      ),
      shape('solid', circle(hinge, wall * 0.25)),
    ],
  };
  return withBonnet(
    body,
    flatCover(proportions, -seatX + wall, Math.max(bore * 1.45 + wall + size * 0.22, rim * 0.95)),
  );
}

/** A plain ring as tall as the raised face, with its plates part open. */
export function waferCheck({ half, bore, face, least, rim }: Proportions, isDualPlate: boolean): Shape[] {
  const outside = face ? face.diameter / 2 : rim;
  const thick = least * 0.9;
  const opening = isDualPlate ? bore : bore * 0.72;
  const pin: Point = isDualPlate ? [-half * 0.35, 0] : [half * 0.4, opening];
  const plates = isDualPlate
    ? [-1, 1].map((side) => placed(rect(0, 0, thick, side * bore * 0.97), -side * 32, pin))
    : [placed(rect(0, 0, thick, -opening * 2), 24, pin)];
  return [
    shape('metal', rect(-half, -outside, half, outside)),
    shape('void', rect(-half, -opening, half, opening)),
    shape('trim', ...plates),
    shape('solid', circle(pin, thick * 0.9)),
  ];
}
