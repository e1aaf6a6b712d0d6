import { required } from '@/lib/data/table';
import { line, rect, shape, span } from '@/lib/drawing/shapes';
import type { Dimension, Drawing, Point, Shape } from '@/lib/drawing/types';
import type { FlangeRow } from '@/lib/parts/flange';
import { isAngle, isWafer, type SourcedValve } from '@/lib/parts/valve';
import { ballValve } from './ball';
import { swingCheck, waferCheck } from './check';
import { ends, flowArrow, neighborLengths, neighbors } from './ends';
import { proportionsOf, type Body, type Proportions } from './proportions';
import { conduitGate, wedgeGate } from './gate';
import { angleGlobe, angleLiftCheck, straightGlobe, straightLiftCheck } from './globe';

const BODIES: Record<string, (proportions: Proportions) => Body> = {
  'gate wedge': wedgeGate,
  'gate conduit': conduitGate,
  'globe straight': straightGlobe,
  'globe angle': angleGlobe,
  'check swing': swingCheck,
  'check lift': straightLiftCheck,
  'check angle_lift': angleLiftCheck,
  'ball long': (proportions) => ballValve(proportions, false),
  'ball short': (proportions) => ballValve(proportions, true),
};

function throughStuds(proportions: Proportions): Shape[] {
  const { flange, half, endLength } = proportions;
  if (!flange) return [];
  const nut = half + neighborLengths(proportions).gap + endLength;
  const { bolt_dia: stud } = flange;
  return [-1, 1].flatMap((side) => {
    const y = (side * flange.bolt_circle) / 2;
    const nuts = [-1, 1].map((end) => rect(end * nut, y - stud * 0.85, end * (nut + stud), y + stud * 0.85));
    return [
      shape('body', rect(-nut - stud * 1.3, y - stud * 0.4, nut + stud * 1.3, y + stud * 0.4)),
      shape('body', ...nuts),
    ];
  });
}

function valveShapes(valve: SourcedValve, proportions: Proportions): Shape[] {
  if (isWafer(valve))
    return [...throughStuds(proportions), ...waferCheck(proportions, valve.pattern === 'wafer_long')];
  const body = required(BODIES[`${valve.valve_type} ${valve.pattern}`])(proportions);
  const { metal, passages } = ends(proportions, body.reach);
  return [
    shape('metal', ...metal, ...body.metal),
    shape('void', ...passages, ...body.passages),
    ...body.parts,
  ];
}

function drawn(
  valve: SourcedValve,
  proportions: Proportions,
  withNeighbors: boolean,
  dimensions: Dimension[],
): Drawing {
  const beyond = withNeighbors ? neighborLengths(proportions).end : 0;
  const end = proportions.half + beyond + proportions.least;
  const centerlines = isAngle(valve)
    ? [line([-proportions.bore * 1.8, 0], [end, 0]), line([0, 0], [0, -end])]
    : [line([-end, 0], [end, 0])];
  // Beside an angle valve's inlet, where it costs no height.
  const arrowTip: Point = isAngle(valve)
    ? [-proportions.rim - proportions.size * 0.3, proportions.size * 0.6]
    : [0, -beyond];
  const isOneWay = valve.valve_type === 'globe' || valve.valve_type === 'check';
  return {
    shapes: [
      ...(withNeighbors ? neighbors(proportions) : []),
      ...valveShapes(valve, proportions),
      shape('center', ...centerlines),
      ...(isOneWay ? flowArrow(proportions, arrowTip) : []),
    ],
    dimensions,
    toScale: false,
  };
}

/** Along the run, to `beyond` past each face; on an angle valve, from the center along the level leg. */
function alongRun(
  valueId: string,
  valve: SourcedValve,
  { half }: Proportions,
  beyond: number,
  radius: number,
) {
  const end = half + beyond;
  return span(valueId, 'below', isAngle(valve) ? [0, -end] : [-end, -radius], [end, -radius]);
}

/** An angle valve's upright leg, from the center to `beyond` past its face. */
const downLeg = (valueId: string, _: SourcedValve, { half }: Proportions, beyond: number, radius: number) =>
  span(valueId, 'right', [radius, -half - beyond], [half + beyond, 0]);

const faceRadius = ({ face, port }: Proportions) => (face ? face.diameter / 2 : port);

export function valveDrawing(valve: SourcedValve, flange: FlangeRow | undefined): Drawing {
  const proportions = proportionsOf(valve, flange);
  const plateFront = proportions.room + proportions.plate;
  const dimensions = [alongRun('length', valve, proportions, 0, faceRadius(proportions))];
  if (isAngle(valve)) dimensions.push(downLeg('length', valve, proportions, 0, faceRadius(proportions)));
  else if (proportions.flange && !isWafer(valve))
    dimensions.push(span('od', 'right', [plateFront, -proportions.rim], [plateFront, proportions.rim]));
  return drawn(valve, proportions, isWafer(valve), dimensions);
}

/** The valve between its mating flanges or pipes. */
export function fitUpDrawing(
  valve: SourcedValve,
  flange: FlangeRow | undefined,
  hasWeldNecks: boolean,
): Drawing {
  const proportions = proportionsOf(valve, flange);
  const { gap, weld } = neighborLengths(proportions);
  const measure = isAngle(valve) ? downLeg : alongRun;
  const dimensions = [measure('opening', valve, proportions, gap, faceRadius(proportions))];
  if (hasWeldNecks)
    dimensions.push(measure('weld_to_weld', valve, proportions, weld, proportions.port + proportions.wall));
  return drawn(valve, proportions, true, dimensions);
}
