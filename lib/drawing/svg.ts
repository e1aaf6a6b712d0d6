import escape from 'escape-html';
import { memoize } from '@/lib/memoize';
import { FONTS } from '@/lib/theme/fonts';
import type { Palette } from '@/lib/theme/palette';
import { measureText } from './measure-text';
import { clockwise, HATCH, PENS, type Pen } from './pens';
import { isCircle } from './shapes';
import type { Mark, Outline, Scene, SceneText } from './types';

/** Paths are written in whole hundredths of a point: integers are much cheaper to print and to parse. */
const FINE = 100;
const fine = (points: number) => Math.round(points * FINE);

function pathData(outline: Outline, isArea: boolean): string {
  if (isCircle(outline)) {
    const radius = fine(outline.radius);
    const halfTurn = `a${radius} ${radius} 0 0 1 `;
    const start = `M${fine(outline.center[0]) + radius} ${fine(outline.center[1])}`;
    return `${start}${halfTurn}${-2 * radius} 0${halfTurn}${2 * radius} 0Z`;
  }
  if (outline.length === 0) return '';
  let data = 'M';
  for (const point of isArea ? clockwise(outline) : outline) data += `${fine(point[0])} ${fine(point[1])} `;
  return isArea ? `${data}Z` : data;
}

const strokeAttributes = memoize((colors: Palette) =>
  memoize(({ stroke }: Pen) => {
    if (!stroke) return '';
    const dashes = stroke.dashes ? ` stroke-dasharray="${stroke.dashes.map(fine).join(' ')}"` : '';
    return ` stroke="${colors[stroke.color]}" stroke-width="${fine(stroke.width)}"${dashes}`;
  }),
);

function hatchPattern(id: string, ground: string, colors: Palette): string {
  const pitch = fine(HATCH.pitch);
  const band = (width: number, color: string) => `<rect width="${width}" height="${pitch}" fill="${color}"/>`;
  const tile = `width="${pitch}" height="${pitch}" patternUnits="userSpaceOnUse" patternTransform="rotate(45)"`;
  return `<pattern id="${id}" ${tile}>${band(pitch, ground)}${band(fine(HATCH.width), colors[HATCH.color])}</pattern>`;
}

function marksSvg(marks: Mark[], colors: Palette, id: string): string {
  const patterns = new Map<string, string>();
  let paths = '';
  for (const { role, outlines } of marks) {
    const pen = PENS[role];
    let fill = pen.fill ? colors[pen.fill] : 'none';
    if (pen.hatched) {
      if (!patterns.has(role)) patterns.set(role, hatchPattern(id + role, fill, colors));
      fill = `url(#${id}${role})`;
    }
    let data = '';
    for (const outline of outlines) data += pathData(outline, pen.fill !== undefined);
    if (data) paths += `<path fill="${fill}"${strokeAttributes(colors)(pen)} d="${data}"/>`;
  }
  const look = `transform="scale(${1 / FINE})" paint-order="stroke" stroke-linejoin="round"`;
  return `<g ${look}>${[...patterns.values()].join('')}${paths}</g>`;
}

/** `textLength` holds each run to its measured room where another font stands in for Inter. */
const textSvg = ({ text, x, baseline, size, tone }: SceneText, colors: Palette) =>
  `<text x="${fine(x) / FINE}" y="${fine(baseline) / FINE}" font-size="${size}" fill="${colors[tone]}" ` +
  `textLength="${fine(measureText(text) * size) / FINE}" lengthAdjust="spacingAndGlyphs">${escape(text)}</text>`;

/** What the `svg` element around `sceneContent` needs. Each painter leaves text unkerned, as it is measured. */
export const SVG_STYLE = {
  fontFamily: `${FONTS.strong}, Helvetica, Roboto, Arial, sans-serif`,
  fontKerning: 'none',
  fontVariantLigatures: 'none',
  textRendering: 'geometricPrecision',
} as const;

/** The markup inside an `svg` element. `id` must be unique in the page. */
export function sceneContent({ marks, texts }: Scene, colors: Palette, id: string): string {
  const captions = texts.map((text) => textSvg(text, colors)).join('');
  // Shown through `use`, captions are part of the picture. The page has their words in the drawing's label.
  return `${marksSvg(marks, colors, id)}<g display="none"><g id="${id}">${captions}</g></g><use href="#${id}"/>`;
}

export function sceneSvg(scene: Scene, colors: Palette, id: string): string {
  const style = Object.entries(SVG_STYLE)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${value}`)
    .join(';');
  return `<svg viewBox="0 0 ${scene.width} ${scene.height}" style="${style}">${sceneContent(scene, colors, id)}</svg>`;
}
