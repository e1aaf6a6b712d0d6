import { arc, bothSides, circle, flipY, line, polar, rect, revolve, shape } from '@/lib/drawing/shapes';
import type { Point, Shape } from '@/lib/drawing/types';
import type { Body, Proportions } from './proportions';

function lever({ size, half }: Proportions, from: number, level: number): Shape {
  const thick = size * 0.07;
  const end = Math.max(half * 1.15, size * 1.5);
  return shape('solid', [
    [-size * 0.14, from],
    [size * 0.2, from],
    [size * 0.42, level],
    [end, level],
    [end, level + thick * 1.5],
    [size * 0.38, level + thick],
    [size * 0.17, from + thick],
    [-size * 0.14, from + thick],
  ]);
}

/** A worm gearbox with its handwheel seen face on. */
function gearbox({ size }: Proportions, from: number): Shape[] {
  const hub: Point = [size * 0.24, from + size * 0.2];
  const radius = size * 0.34;
  const spokes = [30, 150, 270].map((degrees) => line(hub, polar(hub, radius, degrees)));
  return [
    shape('body', rect(-size * 0.3, from, size * 0.4, from + size * 0.3)),
    shape('solid', [...arc(hub, radius, radius, 0, 360), ...arc(hub, radius * 0.85, radius * 0.85, 360, 0)]),
    shape('edge', ...spokes),
    shape('solid', circle(hub, size * 0.06)),
  ];
}

export function ballValve(proportions: Proportions, isReducedPort: boolean): Body {
  const { room, bore, wall, rim, size } = proportions;
  const fullRadius = bore * (isReducedPort ? 1.2 : 1.5);
  const radius = Math.min(fullRadius, room * 1.05);
  const port = Math.min(bore * (isReducedPort ? 0.72 : 1), radius * 0.72);
  const faceX = Math.sqrt(radius ** 2 - port ** 2);
  const barrel = Math.max(radius, bore) + wall * 1.35;
  const shoulder = Math.min(faceX + wall * 1.6, room);
  const reach = Math.min(room, shoulder + (bore - port) * 2);
  const stemTop = Math.max(barrel + size * 0.26, proportions.hasLever ? 0 : rim * 0.98);
  const angle = (Math.asin(port / radius) * 180) / Math.PI;
  const cap = arc([0, 0], radius, radius, angle, 180 - angle);
  const upperPassage: Point[] = [
    [reach, bore],
    [faceX + wall * 0.4, port],
  ];
  const passage = revolve(upperPassage);
  const mirrored = (points: readonly Point[]) => [points, flipY(points)];
  const jointX = shoulder * 0.72;
  return {
    reach,
    metal: [
      ...mirrored(
        revolve([
          [shoulder, 0],
          [shoulder, bore + wall],
          [shoulder * 0.8, barrel],
        ]),
      ),
      rect(jointX - wall * 1.2, -barrel - wall, jointX + wall * 1.2, barrel + wall).map(([x, y]): Point => [
        Math.min(x, room * 0.9),
        y,
      ]),
      rect(-size * 0.14, 0, size * 0.14, stemTop),
    ],
    passages: [[...passage, ...passage.map(([x, y]): Point => [-x, -y])]],
    parts: [
      shape('edge', ...mirrored(line([jointX, port + wall], [jointX, barrel + wall]))),
      shape(
        'solid',
        ...bothSides(rect(faceX - wall * 0.6, port, faceX + wall * 0.4, port + wall * 0.9)).flatMap(mirrored),
      ),
      shape(
        'trim',
        ...mirrored(cap),
        rect(-size * 0.045, radius * 0.95, size * 0.045, stemTop + size * 0.04),
      ),
      shape('edge', ...bothSides(line([faceX, -port], [faceX, port]))),
      shape('hidden', ...bothSides(arc([0, 0], radius, radius, -angle, angle))),
      ...(proportions.hasLever
        ? [lever(proportions, stemTop + size * 0.03, Math.max(stemTop + size * 0.2, rim * 1.12))]
        : gearbox(proportions, stemTop)),
    ],
  };
}
