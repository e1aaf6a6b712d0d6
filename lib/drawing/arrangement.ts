import { lineHeight, wrapCaption, type CaptionBlock, type MeasuredCaption } from './captions';
import type { Box, Dimension } from './types';

/** Between a caption and its own line, and so also between that caption and the next row's line. */
export const ROW_PADDING = 1.5;
/** From the part to the first caption below it, and to the first dimension line above it. */
export const CLEAR_OF_PART = 2;
export const CLEAR_OF_ROWS = 8;
/** With no row below, an arrow turned outward still stays off the footer. */
const UNDER_BARE_PART = 7;
export const LANE = 11;
export const LEADER_RUN = 12;
export const CAPTION_SPACING = 12;
const COLUMN_WRAPS_EMS = [8.2, 5];
const LEAST_PART = { width: 90, height: 50 };
/** Captions beside the part read best, so another arrangement must draw it this much larger. */
const WORTH_CHANGING = 1.12;

export type Captioned = { dimension: Dimension; caption: MeasuredCaption };
export type Wrapped = { dimension: Dimension; block: CaptionBlock };

/**
 * Every caption's own space, and the `room` left for the part. Rows run above and below it, shortest first.
 * Upright spans and leaders have their captions in a column beside it, or on shelves above the rows.
 */
export type Arrangement = {
  above: Wrapped[];
  below: Wrapped[];
  beside: Wrapped[];
  isShelved: boolean;
  room: Box;
  scale: number;
};

export const farEnd = (dimension: Dimension) => (dimension.side === 'leader' ? dimension.from : dimension.to);

function spanLength({ dimension }: Captioned): number {
  if (dimension.side === 'leader') return Number.MAX_VALUE;
  const axis = dimension.side === 'right' ? 1 : 0;
  return Math.abs(dimension.to[axis] - dimension.from[axis]);
}

export const rowPitch = ({ block }: Wrapped) => block.height + 2 * ROW_PADDING;
const rowsHeight = (rows: Wrapped[]) => rows.reduce((total, row) => total + rowPitch(row), 0);

const scaleToFit = (bounds: Box, room: Box) =>
  Math.min(room.width / bounds.width, room.height / bounds.height);

/** More width helps only a part that is short of it, or whose rows wrap. */
const isAsTallAsCanBe = ({ above, below, room, scale }: Arrangement, bounds: Box) =>
  scale * bounds.height * WORTH_CHANGING >= room.height &&
  [...above, ...below].every(({ block }) => block.height === lineHeight(block.size));

/** The arrangement that draws the part largest within `sheet`, if any leaves it enough room. */
function bestFor(captioned: Captioned[], bounds: Box, sheet: Box): Arrangement | undefined {
  const sorted = [...captioned].sort((a, b) => spanLength(a) - spanLength(b));
  const wrapped = (sides: Dimension['side'][], maxWidth: number, wrapEms?: number) =>
    sorted
      .filter(({ dimension }) => sides.includes(dimension.side))
      .map(({ dimension, caption }) => ({
        dimension,
        block: wrapCaption(caption, wrapEms ? wrapEms * caption.size : maxWidth, wrapEms !== undefined),
      }));
  const countOf = (side: Dimension['side']) => sorted.filter((each) => each.dimension.side === side).length;

  /** With no wrap for a column, the captions go on shelves. */
  function attempt(columnEms?: number): Arrangement | undefined {
    const isShelved = columnEms === undefined;
    let width = sheet.width - LANE * (countOf('right') + (isShelved ? countOf('leader') : 0));
    const beside = wrapped(['right', 'leader'], width, columnEms);
    const column = isShelved ? [] : beside;
    width -= Math.max(0, ...column.map(({ block }) => block.width + LEADER_RUN));
    const above = wrapped(['above'], width);
    const below = wrapped(['below'], width);
    const overhead = isShelved ? [...above, ...beside] : above;
    const heightAbove = overhead.length ? rowsHeight(overhead) + CLEAR_OF_ROWS : 0;
    const heightBelow = below.length ? CLEAR_OF_PART + rowsHeight(below) + 2 * ROW_PADDING : UNDER_BARE_PART;
    const height = sheet.height - heightAbove - heightBelow;
    const columnHeight = column.reduce((total, { block }) => total + block.height + CAPTION_SPACING, 0);
    const fits =
      width >= LEAST_PART.width &&
      height >= LEAST_PART.height &&
      columnHeight - CAPTION_SPACING <= sheet.height &&
      [...overhead, ...below].every(({ block }) => block.width <= width);
    if (!fits) return undefined;
    const room = { x: sheet.x, y: sheet.y + heightAbove, width, height };
    return { above, below, beside, isShelved, room, scale: scaleToFit(bounds, room) };
  }

  let best: Arrangement | undefined;
  for (const columnEms of [...COLUMN_WRAPS_EMS, undefined]) {
    const next = attempt(columnEms);
    if (next && next.scale > (best?.scale ?? 0) * WORTH_CHANGING) best = next;
    if (best && isAsTallAsCanBe(best, bounds)) break;
  }
  return best;
}

/** Arranges as many captions as fit, from the first on, and says how many that is. */
export function arrange(captioned: Captioned[], bounds: Box, sheet: Box) {
  for (let kept = captioned.length; kept > 0; kept--) {
    const arrangement = bestFor(captioned.slice(0, kept), bounds, sheet);
    if (arrangement) return { arrangement, kept };
  }
  const scale = scaleToFit(bounds, sheet);
  return { arrangement: { above: [], below: [], beside: [], isShelved: false, room: sheet, scale }, kept: 0 };
}
