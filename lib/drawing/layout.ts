import { boundsOf } from './bounds';
import { captionTexts, lineHeight, wrapCaption, type Caption, type CaptionBlock } from './captions';
import { DimensionLines } from './dimension-lines';
import { isCircle, rect } from './shapes';
import type { Box, Dimension, Drawing, Mark, MeasureText, Point, Scene, SceneText } from './types';

const CAPTION_SIZE = 14;
const FOOTER_SIZE = 11;
const MARGIN = 8;
const ROW_GAP = 5;
const LANE = 11;
const LEADER_GAP = 12;
const COLUMN_PITCH_GAP = 8;
const COLUMN_WRAP_EMS = 7.2;
const LEAST_PART = { width: 110, height: 60 };

export type Frame = { width: number; height: number; textScale: number; measure: MeasureText; hint?: string };
export type DimensionedScene = Scene & { captions: Box[]; part: Box; dropped: string[] };

type Entry = { dimension: Dimension; caption: Caption };
type Block = { dimension: Dimension; block: CaptionBlock };

const farEnd = (dimension: Dimension) => (dimension.side === 'leader' ? dimension.from : dimension.to);

function spanLength({ dimension }: Block): number {
  const axis = dimension.side === 'right' ? 1 : 0;
  return Math.abs(farEnd(dimension)[axis] - dimension.from[axis]);
}

const shortestFirst = (a: Block, b: Block) => spanLength(a) - spanLength(b);
const stackHeight = (blocks: Block[], gap: number) =>
  blocks.reduce((total, { block }) => total + block.height + gap, 0);

/** Gives each caption its own space (a row above or below, or the column) and the part what is left. */
function reserveSpace(entries: Entry[], frame: Frame, bottom: number) {
  const size = CAPTION_SIZE * frame.textScale;
  const wrapped = (sides: Dimension['side'][], maxWidth: number, stacked: boolean) =>
    entries
      .filter(({ dimension }) => sides.includes(dimension.side))
      .map(({ dimension, caption }) => ({
        dimension,
        block: wrapCaption(caption, maxWidth, stacked, size, frame.measure),
      }))
      .sort(shortestFirst);

  const column = wrapped(['right', 'leader'], COLUMN_WRAP_EMS * size, true);
  const lanes = column.filter(({ dimension }) => dimension.side === 'right').length * LANE;
  const columnWidth = Math.max(0, ...column.map(({ block }) => block.width + LEADER_GAP));
  const width = frame.width - 2 * MARGIN - lanes - columnWidth;
  const above = wrapped(['above'], width, false);
  const below = wrapped(['below'], width, false);
  const heightAbove = above.length ? stackHeight(above, ROW_GAP) + ROW_GAP : 0;
  const heightBelow = below.length ? stackHeight(below, ROW_GAP) + ROW_GAP : 0;
  const height = bottom - MARGIN - heightAbove - heightBelow;
  const fits =
    width >= LEAST_PART.width &&
    height >= LEAST_PART.height &&
    stackHeight(column, COLUMN_PITCH_GAP) <= bottom - MARGIN &&
    above.concat(below).every(({ block }) => block.width <= width);
  return { above, below, column, lanes, room: { x: MARGIN, y: MARGIN + heightAbove, width, height }, fits };
}

/** Puts each caption level with its anchor, pushes overlaps down, then back up from the bottom. */
function stackColumn(slots: { anchor: Point; height: number; top: number }[], bottom: number): void {
  slots.sort((a, b) => a.anchor[1] - b.anchor[1]);
  let limit = MARGIN;
  for (const slot of slots) {
    slot.top = Math.max(slot.anchor[1] - slot.height / 2, limit);
    limit = slot.top + slot.height + COLUMN_PITCH_GAP;
  }
  limit = bottom;
  for (const slot of slots.reverse()) {
    slot.top = Math.min(slot.top, limit - slot.height);
    limit = slot.top - COLUMN_PITCH_GAP;
  }
}

function footerTexts(toScale: boolean, { width, height, hint, measure }: Frame): SceneText[] {
  const footer = { baseline: height - 6, size: FOOTER_SIZE, tone: 'muted' } as const;
  const texts: SceneText[] = [];
  if (!toScale) texts.push({ ...footer, text: 'Not to scale', x: MARGIN });
  if (hint) texts.push({ ...footer, text: hint, x: width - MARGIN - measure(hint) * FOOTER_SIZE });
  return texts;
}

/**
 * Turns a drawing into a scene. Text never shrinks: where the captions leave the part too little room,
 * the last dimension is dropped, and the table still shows it. A dimension with no caption is left out.
 */
export function layOut(
  drawing: Drawing,
  captionOf: (valueId: string) => Caption | undefined,
  frame: Frame,
): DimensionedScene {
  const size = CAPTION_SIZE * frame.textScale;
  const bottom = frame.height - lineHeight(FOOTER_SIZE) - 5;
  const entries: Entry[] = [];
  for (const dimension of drawing.dimensions) {
    const caption = captionOf(dimension.valueId);
    if (caption) entries.push({ dimension, caption });
  }
  let kept = entries.length;
  let space = reserveSpace(entries, frame, bottom);
  while (!space.fits && kept > 0) space = reserveSpace(entries.slice(0, --kept), frame, bottom);

  const { room } = space;
  const bounds = boundsOf(drawing.shapes);
  const scale = Math.min(room.width / bounds.width, room.height / bounds.height);
  const part = { x: 0, y: 0, width: bounds.width * scale, height: bounds.height * scale };
  part.x = room.x + (room.width - part.width) / 2;
  part.y = room.y + (room.height - part.height) / 2;
  const originX = part.x - bounds.x * scale;
  const originY = part.y + part.height + bounds.y * scale;
  const project = (point: Point): Point => [originX + point[0] * scale, originY - point[1] * scale];

  const lines = new DimensionLines();
  const captions: Box[] = [];
  const texts = footerTexts(drawing.toScale, frame);
  const write = (block: CaptionBlock, x: number, y: number, centered: boolean) => {
    captions.push({ x, y, width: block.width, height: block.height });
    texts.push(...captionTexts(block, x, y, centered, size, frame.measure));
  };

  let rowsRight = 0;
  const drawRow = ({ dimension, block }: Block, level: number) => {
    const from = project(dimension.from);
    const to = project(farEnd(dimension));
    lines.span(from, to, level, false);
    const centered = (from[0] + to[0] - block.width) / 2;
    const x = Math.max(room.x, Math.min(centered, room.x + room.width - block.width));
    rowsRight = Math.max(rowsRight, x + block.width);
    write(block, x, level - block.height - 2.5, true);
  };
  let level = part.y - 2 * ROW_GAP;
  for (const row of space.above) {
    drawRow(row, level);
    level -= row.block.height + ROW_GAP;
  }
  level = part.y + part.height + 1;
  for (const row of space.below) drawRow(row, (level += row.block.height + ROW_GAP));

  let lane = part.x + part.width;
  const slots = space.column.map(({ dimension, block }) => {
    const from = project(dimension.from);
    const to = project(farEnd(dimension));
    const isSpan = dimension.side === 'right';
    if (isSpan) lines.span(from, to, (lane += LANE), true);
    const anchor: Point = isSpan ? [lane, (from[1] + to[1]) / 2] : from;
    return { anchor, block, height: block.height, top: 0, dot: isSpan ? 1.4 : 2.4 };
  });
  stackColumn(slots, bottom);
  const columnX = Math.max(lane, rowsRight) + LEADER_GAP;
  for (const { anchor, block, top, dot } of slots) {
    lines.leader(anchor, lane + 3, [columnX - 3, top + block.height / 2], dot);
    write(block, columnX, top, false);
  }

  const marks: Mark[] = drawing.shapes.map(({ role, outlines }) => ({
    role,
    outlines: outlines.map((outline) =>
      isCircle(outline)
        ? { center: project(outline.center), radius: outline.radius * scale }
        : outline.map(project),
    ),
  }));
  const patches = captions.map(({ x, y, width, height }) =>
    rect(x - 2, y + 1, x + width + 2, y + height - 1),
  );
  marks.push(
    { role: 'dimension', outlines: lines.lines },
    { role: 'patch', outlines: patches },
    { role: 'arrow', outlines: lines.arrows },
  );
  const dropped = entries.slice(kept).map(({ dimension }) => dimension.valueId);
  return { width: frame.width, height: frame.height, marks, texts, captions, part, dropped };
}
