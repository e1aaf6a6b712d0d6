import { arc, circle, flipX, placed, rect, revolve, shape } from '@/lib/drawing/shapes';
import type { Point } from '@/lib/drawing/types';
import { flatCover, withBonnet, yokeAndWheel } from './bonnets';
import type { Body, Proportions } from './proportions';

/** A body with a level seat of half-width `seat`, its top at height `seatTop`. */
type Seated = Omit<Body, 'parts'> & { seat: number; seatTop: number; neck: number; crown: number };

const BELLY = 1.45;
const BELLY_ANGLE = (Math.asin(1 / BELLY) * 180) / Math.PI;

/** The belly of a straight valve, whose ends meet its inside at ±reach. */
export function belly({ room, bore, wall }: Proportions) {
  const reach = Math.min(room * 0.86, bore * 2.1);
  const lower = (grown: number) =>
    arc([0, 0], reach / Math.cos(Math.asin(1 / BELLY)), bore * BELLY, -90, BELLY_ANGLE - 180).map(
      ([x, y]): Point => [x, y - grown],
    );
  const outside = lower(wall * 1.1);
  const half = [...flipX(outside).reverse(), ...outside];
  return { reach, insideLower: lower(0), outside: [...half, ...placed(half, 180)] };
}

function straightBody(proportions: Proportions): Seated {
  const { bore, wall } = proportions;
  const { reach, insideLower, outside } = belly(proportions);
  const shelf = wall * 0.55;
  // The outlet chamber is the inlet chamber turned half round, which leaves the S-shaped wall between them.
  const inlet: Point[] = [
    [-reach, bore],
    [-reach * 0.84, bore * 0.8],
    [-reach * 0.7, bore * 0.1],
    [-reach * 0.58, -shelf],
    ...arc([0, -shelf], reach * 0.46, bore * BELLY - shelf, 0, -90),
    ...insideLower,
  ];
  const seat = reach * 0.28;
  return {
    reach,
    metal: [outside],
    passages: [inlet, placed(inlet, 180), rect(-seat, -wall, seat, wall)],
    seat,
    seatTop: shelf,
    neck: reach * 0.42 + wall,
    crown: bore * BELLY + wall,
  };
}

function angleBody({ room, bore, wall }: Proportions): Seated {
  const radius = Math.min(bore * 1.3, room * 0.92 - wall);
  const seatTop = -bore * 0.7;
  const seat = bore * 0.6;
  const chamber = arc([0, 0], radius, radius, 0, 360).map(([x, y]): Point => [x, Math.max(y, seatTop)]);
  const reach = Math.min(room, Math.max(radius, -seatTop + wall * 1.5));
  return {
    reach,
    metal: [circle([0, 0], radius + wall)],
    passages: [
      chamber,
      rect(-seat, -reach, seat, 0),
      [
        [0, seatTop],
        [reach, -bore],
        [reach, bore],
        [0, bore],
      ],
    ],
    seat,
    seatTop,
    neck: bore * 0.82 + wall,
    crown: radius + wall,
  };
}

function disc({ seat, seatTop }: Seated, { bore }: Proportions, stemTo: number) {
  return shape(
    'trim',
    revolve([
      [seat * 0.75, seatTop - bore * 0.12],
      [seat * 1.22, seatTop + bore * 0.08],
      [seat * 1.22, seatTop + bore * 0.3],
      [seat * 0.36, seatTop + bore * 0.42],
      [seat * 0.36, stemTo],
    ]),
  );
}

const jointHeight = ({ crown }: Seated, { rim, size }: Proportions) =>
  Math.max(crown + size * 0.22, rim * 0.92);

function globe(body: Seated, proportions: Proportions): Body {
  const hub = body.seatTop + proportions.bore * 0.7;
  const bonnet = yokeAndWheel(proportions, body.neck, jointHeight(body, proportions), hub, 0.08);
  return withBonnet({ ...body, parts: [disc(body, proportions, hub)] }, bonnet);
}

/** The disc's stem slides in a guide that hangs from the cover. */
function liftCheck(body: Seated, proportions: Proportions): Body {
  const joint = jointHeight(body, proportions);
  const guideBottom = body.seatTop + (joint - body.seatTop) * 0.5;
  const guide = body.seat * 0.36;
  const parts = [
    shape('body', rect(-guide - proportions.wall * 0.8, guideBottom, guide + proportions.wall * 0.8, joint)),
    shape('void', rect(-guide, guideBottom, guide, joint)),
    disc(body, proportions, (guideBottom + joint) / 2),
  ];
  return withBonnet({ ...body, parts }, flatCover(proportions, body.neck, joint));
}

export const straightGlobe = (proportions: Proportions) => globe(straightBody(proportions), proportions);
export const angleGlobe = (proportions: Proportions) => globe(angleBody(proportions), proportions);
export const straightLiftCheck = (proportions: Proportions) =>
  liftCheck(straightBody(proportions), proportions);
export const angleLiftCheck = (proportions: Proportions) => liftCheck(angleBody(proportions), proportions);
