import { arc, bothSides, rect, revolve, shape } from '@/lib/drawing/shapes';
import { withBonnet, yokeAndWheel } from './bonnets';
import type { Body, Proportions } from './proportions';

function gateBody(
  proportions: Proportions,
  build: (neck: number, inside: number) => Omit<Body, 'reach'>,
): Body {
  const { room, bore, wall, rim, size } = proportions;
  const neck = Math.min(room * 0.66, bore * 0.6 + wall);
  const inside = neck - wall;
  const body = build(neck, inside);
  const joint = Math.max(rim * 1.02, bore * 1.45 + wall) + size * 0.18;
  return withBonnet(
    { ...body, reach: neck, passages: [...body.passages, rect(-neck, -bore, neck, bore)] },
    yokeAndWheel(proportions, neck, joint, bore, 0.26),
  );
}

export function wedgeGate(proportions: Proportions): Body {
  const { bore, wall } = proportions;
  const low = -bore - wall * 0.7;
  const high = bore + wall;
  return gateBody(proportions, (neck, inside) => ({
    metal: [[[neck, 0], ...arc([0, low], neck, wall * 1.9, 0, -180), [-neck, 0]]],
    passages: [[[inside, bore], ...arc([0, low], inside, wall * 0.9, 0, -180), [-inside, bore]]],
    parts: [
      shape(
        'solid',
        ...bothSides(rect(inside * 0.32, low, inside, -bore)),
        ...bothSides(rect(inside * 0.7, bore, inside, bore + wall * 0.7)),
      ),
      shape(
        'trim',
        revolve([
          [inside * 0.28, low],
          [inside * 0.72, high],
        ]),
      ),
    ],
  }));
}

/** Drawn shut, with the slab's own port down in the box. */
export function conduitGate(proportions: Proportions): Body {
  const { bore, wall } = proportions;
  const floor = -bore * 2.5 - wall;
  return gateBody(proportions, (neck, inside) => {
    const slab = inside * 0.5;
    return {
      metal: [rect(-neck, floor - wall, neck, 0)],
      passages: [rect(-inside, floor, inside, bore)],
      parts: [
        shape(
          'solid',
          ...[-1, 1].map((side) => rect(-inside, side * bore, inside, side * (bore + wall * 0.7))),
        ),
        shape('trim', rect(-slab, floor + wall * 0.5, slab, bore + wall * 1.2)),
        shape('void', rect(-slab, floor + wall * 1.3, slab, -bore - wall * 1.1)),
      ],
    };
  });
}
