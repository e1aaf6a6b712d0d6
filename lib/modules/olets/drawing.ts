import { pipeSize, standardWall } from '@/lib/data/pipe';
import { required } from '@/lib/data/table';
import { femaleThread, threadCrests, weldBevel } from '@/lib/drawing/pipe-ends';
import { across, arc, line, rect, revolve, shape, span } from '@/lib/drawing/shapes';
import type { Dimension, Drawing, Point } from '@/lib/drawing/types';
import type { OutletRow } from './tables';

/** The outlet's top in half-section: its outside going up, and its hole from the crotch up. */
type Top = { outside: Point[]; hole: Point[]; lines: Point[][]; dimensions: Dimension[] };

function topOf(row: OutletRow, heightId: string, height: number, crotch: Point): Top {
  const pipe = pipeSize(row.nps_branch).od / 2;
  const wall = Math.max(standardWall(row.nps_branch), pipe * 0.09);
  const bore = pipe - wall;
  if (row.olet_type === 'weld') {
    return {
      outside: [[pipe, height * 0.8], ...weldBevel(pipe, bore, height)].map(([x = 0, y = 0]): Point => [
        x,
        Math.max(y, height * 0.8),
      ]),
      hole: [
        [bore + height * 0.12, 0],
        [bore, height * 0.45],
        [bore, height],
      ],
      lines: [],
      dimensions: [span(heightId, 'right', crotch, [pipe, height]), across('od2', pipe * 2, height, 'above')],
    };
  }
  const collar = pipe + wall * 1.7;
  const outside: Point[] = [
    [collar, height * 0.5],
    [collar, height],
  ];
  const overall = span(heightId, 'right', crotch, [collar, height]);
  if (row.olet_type === 'threaded') {
    const thread = femaleThread(pipe, height * 0.4, height, wall * 0.4);
    return {
      outside,
      hole: [[bore, 0], [bore, height * 0.4], ...thread],
      lines: threadCrests(thread),
      dimensions: [overall],
    };
  }
  const bottom = height - required(row.socket_depth_min);
  return {
    outside,
    hole: [
      [bore, 0],
      [bore, bottom],
      [pipe, bottom],
      [pipe, height],
    ],
    lines: [line([-pipe, bottom], [pipe, bottom])],
    dimensions: [overall, span('socket_bottom_max', 'right', crotch, [pipe, bottom])],
  };
}

/** A weld outlet on a run of its own size has a height of its own. */
export function heightColumn(row: OutletRow, run: string) {
  if (row.olet_type === 'socket') return 'maker_height';
  return row.olet_type === 'weld' && run === row.nps_branch ? 'height_full' : 'height';
}

/** The outlet in section on its run, which is seen from the side and cut short where it would dwarf the outlet. */
export function oletDrawing(row: OutletRow, run: string): Drawing {
  const heightId = heightColumn(row, run);
  const height = required(row[heightId]);
  const branch = pipeSize(row.nps_branch).od / 2;
  const runOd = pipeSize(run).od;
  const base = branch * (row.olet_type === 'weld' ? 1 : 1.2) + height * 0.42;
  const halfRun = base * 1.35;
  const { outside, hole, lines, dimensions } = topOf(row, heightId, height, [halfRun, 0]);
  const opening = hole[0]?.[0] ?? branch;
  const depth = Math.min(runOd, base * 0.95);
  const saddle = Math.min(depth * 0.7, runOd / 2 - Math.sqrt(Math.max(0, (runOd / 2) ** 2 - opening ** 2)));
  const breakLine = Array.from({ length: 17 }, (_, step): Point => [
    halfRun * (1 - step / 8),
    -depth + Math.sin(step * 0.8) * depth * 0.06,
  ]);
  const wall = depth * 0.16;
  return {
    shapes: [
      shape(
        'ghost',
        depth === runOd ? rect(-halfRun, -depth, halfRun, 0) : [[-halfRun, 0], [halfRun, 0], ...breakLine],
      ),
      shape('body', rect(-halfRun, -wall, halfRun, 0)),
      shape('metal', revolve([[opening + (base - opening) * 0.2, 0], [base, height * 0.2], ...outside])),
      shape(
        'solid',
        ...[-1, 1].map((side): Point[] => [
          [side * (opening + (base - opening) * 0.2), 0],
          [side * base, height * 0.2],
          [side * (base + height * 0.1), 0],
        ]),
      ),
      shape('void', revolve(hole), [
        [-opening, 0],
        [opening, 0],
        ...arc([0, -wall], opening, saddle, 0, -180),
      ]),
      shape('edge', ...lines),
      shape('center', line([0, -depth * 0.9], [0, height * 1.06])),
    ],
    dimensions,
    toScale: false,
  };
}
