import { arc, circle, flipX, placed, rect, shape } from '@/lib/drawing/shapes';
import type { Point, Shape } from '@/lib/drawing/types';
import { flatCover, withBonnet } from './bonnets';
import type { Body, Proportions } from './proportions';
import { belly } from './globe';

const OPEN_DEGREES = 30;

/** A lug on the wall above the seat carries the pin, and the disc hangs from the pin by its arm. */
function hingedDisc({ bore, wall }: Proportions, seatX: number): Shape[] {
  const unit = Math.min(wall, bore * 0.26);
  const standOff = unit * 1.9;
  const drop = bore * 1.3;
  const pin: Point = [seatX + standOff, drop];
  const hung = (points: Point[]) => placed(points, OPEN_DEGREES, pin);
  const back = unit - standOff;
  const disc: Point[] = [
    [-standOff, -drop + bore * 0.92],
    [back - unit * 0.3, -drop + bore * 0.92],
    [back, -drop + bore * 0.4],
    [back, -drop - bore * 0.4],
    [back - unit * 0.3, -drop - bore * 0.92],
    [-standOff, -drop - bore * 0.92],
  ];
  const lug: Point[] = [
    [seatX, drop - unit * 1.3],
    ...arc(pin, unit * 1.05, unit * 1.05, -90, 90),
    [seatX, drop + unit * 1.3],
  ];
  return [
    shape('body', lug),
    shape(
      'trim',
      hung(disc),
      hung(rect(back - unit * 0.1, -drop - unit * 0.3, unit * 0.8, -drop + unit * 0.3)),
    ),
    shape('trim', hung(rect(-unit * 0.35, 0, unit * 0.35, -drop - unit * 0.7)), circle(pin, unit * 0.65)),
    shape('solid', circle(pin, unit * 0.32)),
  ];
}

export function swingCheck(proportions: Proportions): Body {
  const { bore, wall, rim, size } = proportions;
  const { reach, insideLower, outside } = belly(proportions);
  const lower = [...flipX(insideLower).reverse(), ...insideLower];
  const seatX = -reach * 0.48;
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
    parts: hingedDisc(proportions, seatX),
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
