import { CAPTION_SPACING, LANE, LEADER_RUN, ROW_PADDING, rowPitch, type Wrapped } from './arrangement';
import { lineHeight, type Alignment, type CaptionBlock } from './captions';
import { arrowsBeyond, type DimensionLines } from './dimension-lines';
import type { Box, Point } from './types';

const CLEAR_OF_SPAN = 7;
const CLEAR_OF_CAPTION = 3;

/** A dimension beside the part, in points. */
export type Beside = Wrapped & { from: Point; to: Point };
export type PlacedCaption = { block: CaptionBlock; x: number; y: number; align: Alignment };
type Lane = { x: number; top: number; bottom: number };

const isSpan = ({ dimension }: Beside) => dimension.side === 'right';

function drawSpan({ from, to }: Beside, x: number, lines: DimensionLines): Lane {
  lines.span(from, to, x, true);
  return { x, top: Math.min(from[1], to[1]), bottom: Math.max(from[1], to[1]) };
}

/** A leader leaves its span's middle, or else runs on along the span to pass the end of those outside it. */
function wayOut(lane: Lane, outer: Lane[]): Point[] {
  const middle = (lane.top + lane.bottom) / 2;
  const clearance = ({ top, bottom }: Lane) => arrowsBeyond(bottom - top) + CLEAR_OF_SPAN;
  const over = Math.min(...outer.map((each) => each.top - clearance(each)));
  const under = Math.max(...outer.map((each) => each.bottom + clearance(each)));
  if (middle <= over || middle >= under) return [[lane.x, middle]];
  const [end, level] = middle - over < under - middle - 1 ? [lane.top, over] : [lane.bottom, under];
  return [
    [lane.x, end],
    [lane.x, level],
  ];
}

/** Puts each caption level with its leader, pushes overlaps down, then back up from the bottom. */
function stack(slots: { level: number; block: CaptionBlock; top: number }[], sheet: Box): void {
  slots.sort((a, b) => a.level - b.level);
  // Two that would overlap share the move, so that both leaders stay nearly level.
  slots.forEach((slot, index) => {
    const next = slots[index + 1];
    const centered = slot.level - slot.block.height / 2;
    const needed = next ? (slot.block.height + next.block.height) / 2 + CAPTION_SPACING : 0;
    slot.top = centered - (next ? Math.max(0, needed - (next.level - slot.level)) / 2 : 0);
  });
  let limit = sheet.y;
  for (const slot of slots) {
    slot.top = Math.max(slot.top, limit);
    limit = slot.top + slot.block.height + CAPTION_SPACING;
  }
  limit = sheet.y + sheet.height;
  for (const slot of slots.reverse()) {
    slot.top = Math.min(slot.top, limit - slot.block.height);
    limit = slot.top - CAPTION_SPACING;
  }
}

/** Spans in lanes to the right of `left`, and the captions in a column beyond them. */
export function drawColumn(beside: Beside[], left: number, sheet: Box, lines: DimensionLines) {
  const lanes = beside.filter(isSpan).map((each, index) => drawSpan(each, left + LANE * (index + 1), lines));
  const slots = beside.map(({ block, from }, index) => {
    const lane = lanes[index];
    if (!lane) lines.dot(from);
    const path = lane ? wayOut(lane, lanes.slice(index + 1)) : [from];
    return { block, path, level: (path.at(-1) ?? from)[1], top: 0 };
  });
  stack(slots, sheet);
  const lastLane = left + LANE * lanes.length;
  const x = lastLane + LEADER_RUN;
  return slots.map(({ block, path, level, top }): PlacedCaption => {
    const inset = lineHeight(block.size) / 2;
    const end = Math.max(top + inset, Math.min(level, top + block.height - inset));
    lines.leaders.push([...path, [lastLane + CLEAR_OF_CAPTION, level], [x - CLEAR_OF_CAPTION, end]]);
    return { block, x, y: top, align: { x: 0, y: 0.5 } };
  });
}

/** Each dimension in a lane of its own, which runs up to underline its caption. The first is at `level`. */
export function drawShelves(
  beside: Beside[],
  left: number,
  level: number,
  sheet: Box,
  lines: DimensionLines,
) {
  const first = Math.max(left + LANE, ...beside.map(({ block }) => sheet.x + block.width + CLEAR_OF_CAPTION));
  // A leader takes an inner lane, since it would cross a span's on the way to an outer one.
  const inOrder = [...beside].sort((a, b) => Number(isSpan(a)) - Number(isSpan(b)));
  return inOrder.map((each, index): PlacedCaption => {
    const { block, from } = each;
    const lane = first + LANE * index;
    if (!isSpan(each)) lines.dot(from);
    const path: Point[] = isSpan(each) ? [[lane, drawSpan(each, lane, lines).top]] : [from, [lane, from[1]]];
    const x = lane - CLEAR_OF_CAPTION - block.width;
    const y = level - ROW_PADDING - block.height;
    lines.leaders.push([...path, [lane, level], [x, level]]);
    level -= rowPitch(each);
    return { block, x, y, align: { x: 1, y: 1 } };
  });
}
