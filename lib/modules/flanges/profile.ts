import { pipeSize, standardWall } from '@/lib/data/pipe';
import { required } from '@/lib/data/table';
import { femaleThread, threadCrests, weldBevel } from '@/lib/drawing/pipe-ends';
import { across, arc, line } from '@/lib/drawing/shapes';
import type { Dimension, Point } from '@/lib/drawing/types';
import { isIron, isLarge, type FlangeRow, type FlangeType } from '@/lib/parts/flange';

/** Heights run up from the gasket face. `hub` and `bore` are half-sections, from the bottom up. */
type Profile = {
  thicknessId: string;
  ringTop: number;
  top: number;
  hub: Point[];
  bore: Point[];
  boreLines?: Point[][];
  diameters: Dimension[];
};

const straight = (radius: number, from: number, to: number): Point[] => [
  [radius, from],
  [radius, to],
];

/** The bore is ordered by schedule and is not captioned: the wall drawn only suits the class. */
export function drawnPipeBore(flange: FlangeRow, least: number): number {
  const wall = standardWall(flange.nps) * (Number(flange.class) >= 900 ? 1.8 : 1);
  return pipeSize(flange.nps).od / 2 - Math.max(wall, least * 1.3);
}

function threadedBore(flange: FlangeRow, top: number, least: number, counterbore?: number) {
  const radius = pipeSize(flange.nps).od / 2;
  const mouth = counterbore ? top - Math.min(top * 0.2, least * 3) : top;
  const thread = femaleThread(radius, 0, mouth, least * 0.8);
  return {
    bore: counterbore ? [...thread, ...straight(counterbore / 2, mouth, top)] : thread,
    boreLines: threadCrests(thread),
  };
}

export function profileOf(flange: FlangeRow, type: FlangeType, front: number, least: number): Profile {
  const plate = (thicknessId: string, ringTop: number): Profile => ({
    thicknessId,
    ringTop,
    top: ringTop,
    hub: [],
    bore: [],
    diameters: [],
  });
  const hubbed = (base: Profile, id: string, diameter: number, top: number): Profile => ({
    ...base,
    top,
    hub: straight(diameter / 2, base.ringTop, top),
    diameters: [across(id, diameter, top, 'above')],
  });
  const bored = (base: Profile, id: string, diameter: number, bore: Point[]): Profile => ({
    ...base,
    bore,
    diameters: [across(id, diameter, base.top, 'above'), ...base.diameters],
  });

  if (isIron(flange)) {
    const lift = front - (flange.rf_height ?? 0);
    const ring = plate('thickness_incl_rf', flange.thickness_incl_rf + lift);
    if (type === 'BL') return ring;
    const top = required(flange.hub_length_incl_rf) + lift;
    return { ...hubbed(ring, 'hub_dia', required(flange.hub_dia), top), ...threadedBore(flange, top, least) };
  }

  const ring = plate('thickness', front + flange.thickness);
  if (type === 'BL') return isLarge(flange) ? plate('blind_thickness', front + flange.blind_thickness) : ring;

  if (type === 'WN' || isLarge(flange)) {
    const top = front + flange.wn_length;
    const neck = flange.hub_bevel_dia / 2;
    const bore = drawnPipeBore(flange, least);
    const bevel = weldBevel(neck, bore, top);
    const shoulder = required(bevel[0])[1];
    const taperEnd = shoulder - (shoulder - ring.ringTop) * 0.18;
    return {
      ...ring,
      top,
      hub: [[flange.hub_base_dia / 2, ring.ringTop], [neck, taperEnd], ...bevel],
      bore: straight(bore, 0, top),
      diameters: [
        across('hub_bevel_dia', flange.hub_bevel_dia, shoulder, 'above'),
        across('hub_base_dia', flange.hub_base_dia, ring.ringTop, 'above'),
      ],
    };
  }

  if (type === 'LJ') {
    const body = hubbed(
      plate('lj_thickness', flange.lj_thickness),
      'hub_base_dia',
      flange.hub_base_dia,
      flange.lj_length,
    );
    const corner = flange.lj_corner_radius;
    const rounded = arc([flange.lj_bore / 2 + corner, corner], corner, corner, 270, 180);
    return bored(body, 'lj_bore', flange.lj_bore, [...rounded, [flange.lj_bore / 2, body.top]]);
  }

  const body = hubbed(ring, 'hub_base_dia', flange.hub_base_dia, front + required(flange.so_th_sw_length));
  if (type === 'TH') return { ...body, ...threadedBore(flange, body.top, least, flange.th_counterbore) };
  const socket = required(flange.so_sw_bore);
  if (type === 'SO') return bored(body, 'so_sw_bore', socket, straight(socket / 2, 0, body.top));
  const seat = body.top - required(flange.socket_depth);
  const stepped = [
    ...straight(drawnPipeBore(flange, least), 0, seat),
    ...straight(socket / 2, seat, body.top),
  ];
  return {
    ...bored(body, 'so_sw_bore', socket, stepped),
    boreLines: [line([-socket / 2, seat], [socket / 2, seat])],
  };
}
