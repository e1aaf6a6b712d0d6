import { arc, bothSides, circle, line, rect, revolve, shape } from '@/lib/drawing/shapes';
import type { Point } from '@/lib/drawing/types';
import type { Body, Proportions } from './proportions';

type Bonnet = Omit<Body, 'reach'>;

/** A neck of half-width `neck`, rising from the axis to a bolted joint at height `joint`. */
function boltedJoint({ size, wall }: Proportions, neck: number, joint: number) {
  const thick = size * 0.1;
  const edge = neck + size * 0.2;
  const boltAt = neck + size * 0.11;
  const bolt = rect(boltAt - size * 0.028, joint - thick * 1.55, boltAt + size * 0.028, joint + thick * 1.55);
  return {
    top: joint + thick,
    metal: [rect(-neck, 0, neck, joint), rect(-edge, joint - thick, edge, joint + thick)],
    parts: [
      shape('edge', ...bothSides(line([neck - wall, joint], [edge, joint]))),
      shape('solid', ...bothSides(bolt)),
    ],
  };
}

export function flatCover(proportions: Proportions, neck: number, joint: number): Bonnet {
  const { metal, parts } = boltedJoint(proportions, neck, joint);
  const inside = neck - proportions.wall;
  return { metal, parts, passages: [rect(-inside, proportions.bore * 0.5, inside, joint)] };
}

/** Bonnet, open yoke, stem and handwheel. The stem runs from `stemFrom` to `rise` above the wheel. */
export function yokeAndWheel(
  proportions: Proportions,
  neck: number,
  joint: number,
  stemFrom: number,
  rise: number,
): Bonnet {
  const { size, wall } = proportions;
  const bolted = boltedJoint(proportions, neck, joint);
  const at = (x: number, y: number): Point => [x * size, bolted.top + y * size];
  const inside = neck - wall;
  const dome = size * 0.3;
  const wheel = 0.94;
  const leg = [at(0.1, 0.24), at(0.16, 0.2), at(0.25, 0.46), at(0.13, 0.84), at(0.07, 0.84), at(0.18, 0.46)];
  return {
    metal: [
      ...bolted.metal,
      arc([0, bolted.top], neck, dome, 0, 180),
      revolve([at(0.11, 0.2), at(0.11, 0.38)]),
    ],
    passages: [
      [
        [inside, proportions.bore * 0.5],
        ...arc([0, bolted.top], inside, Math.max(dome - wall, 0), 0, 180),
        [-inside, proportions.bore * 0.5],
      ],
    ],
    parts: [
      ...bolted.parts,
      shape('body', ...bothSides(leg), revolve([at(0.13, 0.76), at(0.13, 0.87)])),
      shape('trim', revolve([[size * 0.03, stemFrom], at(0.03, wheel + rise)])),
      shape(
        'solid',
        revolve([
          at(0.08, 0.88),
          at(0.08, wheel - 0.02),
          at(0.58, wheel - 0.01),
          at(0.58, wheel + 0.03),
          at(0.08, wheel + 0.03),
        ]),
        ...[-0.58, 0.58].map((x) => circle(at(x, wheel + 0.01), size * 0.06)),
      ),
    ],
  };
}

export const withBonnet = (body: Body, bonnet: Bonnet): Body => ({
  reach: body.reach,
  metal: [...body.metal, ...bonnet.metal],
  passages: [...body.passages, ...bonnet.passages],
  parts: [...bonnet.parts, ...body.parts],
});
