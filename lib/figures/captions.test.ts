import { tighteningSequence } from '@/lib/tools/bolt-up/sequence';
import { itemLink } from '@/lib/catalog/links';
import { CATALOGS } from '@/lib/modules/registry';
import { sceneOf, spokenCaptions } from './captions';
import { allValues } from '@/lib/catalog/detail';
import { createPainter } from '@/lib/device/painter';
import { headlessSkia } from '@/scripts/headless-skia';
import { itemAt } from '@/test/items';
import { layOutBoltRing } from '@/lib/drawing/bolt-ring';
import { boundsOf } from '@/lib/drawing/bounds';

// The least room that the screen gives a drawing: on the two narrowest phones, and on a small one's side.
const MAIN_SIZES = [
  [360, 220],
  [320, 220],
  [256, 268],
];
const SECTION_SIZES = [[312, 260]];
const NOTATIONS = ['decimal', 'fraction', 'mm'];
const LEAST_APART = 10;

let measure;
let font;
beforeAll(async () => {
  const { library, typeface } = await headlessSkia();
  ({ measure } = createPainter(library, typeface));
  font = library.Skia.Font(typeface, 14);
});

const overlap = (a, b) =>
  a.x < b.x + b.width - 0.01 &&
  b.x < a.x + a.width - 0.01 &&
  a.y < b.y + b.height - 0.01 &&
  b.y < a.y + a.height - 0.01;
const inkOf = ({ text, x, baseline, size }) => ({
  x,
  y: baseline - size * 0.76,
  width: measure(text) * size,
  height: size * 0.9,
});
const isOutside = (box, { width, height }) =>
  !(box.x >= 0 && box.y >= 0 && box.x + box.width <= width && box.y + box.height <= height);
const anyOverlap = (boxes) =>
  boxes.some((box, index) => boxes.slice(index + 1).some((other) => overlap(box, other)));

const grown = ({ x, y, width, height }, by) => ({
  x: x - by,
  y: y - by,
  width: width + 2 * by,
  height: height + 2 * by,
});
const segmentsOf = (points) => points.slice(1).map((point, index) => [points[index], point]);
const boxOf = ([[x1, y1], [x2, y2]]) => ({
  x: Math.min(x1, x2),
  y: Math.min(y1, y2),
  width: Math.abs(x2 - x1),
  height: Math.abs(y2 - y1),
});
const sideOf = ([[x1, y1], [x2, y2]], [x, y]) => (x2 - x1) * (y - y1) - (y2 - y1) * (x - x1);
const straddles = (a, b) => sideOf(a, b[0]) * sideOf(a, b[1]) < -1e-6;
const cross = (a, b) => straddles(a, b) && straddles(b, a);

/** Near captions read as one, unless a line is ruled under the upper one. */
const runTogether = (captions, rules) =>
  captions.some((upper) =>
    captions.some(
      (lower) =>
        upper !== lower &&
        upper.y <= lower.y &&
        overlap(grown(upper, LEAST_APART), lower) &&
        !rules.some((rule) => rule.height === 0 && overlap(rule, { ...upper, height: lower.y - upper.y })),
    ),
  );

function faultOf(scene) {
  const { captions, spans, part } = scene;
  const words = scene.texts.map(inkOf);
  const leaders = scene.leaders.map(segmentsOf);
  const lines = [...spans, ...leaders.flat()].map(boxOf);
  const arrowTips = scene.marks.at(-1).outlines.map((arrow) => arrow.center ?? arrow[0]);
  if (scene.dropped.length > 0) return `dropped ${scene.dropped}`;
  if ([...words, ...lines, part].some((box) => isOutside(box, scene))) return 'clipped';
  if (anyOverlap([...captions, part]) || anyOverlap(words)) return 'overlap';
  if (runTogether(captions, lines)) return 'captions run together';
  if (
    [...lines, ...arrowTips.map((tip) => grown(boxOf([tip, tip]), 1))].some((line) =>
      captions.some((box) => overlap(box, line)),
    )
  )
    return 'a line runs through a caption';
  const isCrossing = (leader, index) =>
    [...spans, ...leaders.slice(index + 1).flat()].some((other) => leader.some((own) => cross(own, other)));
  if (leaders.some(isCrossing)) return 'a leader crosses a line';
}

/** Lays a drawing out in each notation and size, unless one of the same extent and captions has been. */
function sweeper() {
  const seen = new Set();
  const faults = [];
  const written = new Set();
  function sweep(name, drawing, values, sizes) {
    if (drawing.dimensions.some(({ valueId }) => !values.some(({ id }) => id === valueId)))
      faults.push(`${name}: unknown value id`);
    const captions = spokenCaptions(drawing, values, 'decimal');
    const key = JSON.stringify([boundsOf(drawing.shapes), drawing.dimensions, captions]);
    if (seen.has(key)) return;
    seen.add(key);
    for (const notation of NOTATIONS)
      for (const [width, height] of sizes) {
        const frame = { width, height, textScale: 1, measure, hint: 'Tap for fractions' };
        const scene = sceneOf(drawing, values, notation, frame);
        const fault = faultOf(scene);
        if (fault) faults.push(`${name}, ${notation} at ${width}: ${fault}`);
        for (const { text } of scene.texts) written.add(text);
      }
  }
  return { sweep, faults, characters: () => [...new Set([...written].join(''))] };
}

test.each(CATALOGS.map((catalog) => [catalog.id, catalog]))(
  'every %s item has clean captions',
  (_, catalog) => {
    const { sweep, faults, characters } = sweeper();
    for (const item of catalog.items()) {
      const detail = item.detail({});
      const values = allValues(detail);
      const name = itemLink(catalog, item.choice);
      if (new Set(values.map(({ id }) => id)).size < values.length) faults.push(`${name}: repeated value id`);
      if (detail.drawing) sweep(name, detail.drawing, values, MAIN_SIZES);
      else if (!item.isGap) faults.push(`${name}: no drawing`);
      for (const { title, drawing } of detail.sections)
        if (drawing) sweep(`${name}#${title}`, drawing, values, SECTION_SIZES);
    }
    expect(faults.slice(0, 10)).toEqual([]);
    expect(characters().filter((character) => font.getGlyphIDs(character)[0] === 0)).toEqual([]);
  },
);

test('a tap moves no line, and large text drops the last dimensions first', () => {
  const detail = itemAt('/flanges?nps=1/2&class=2500').detail({});
  const scene = (notation, textScale) =>
    sceneOf(detail.drawing, allValues(detail), notation, { width: 320, height: 220, textScale, measure });
  expect(scene('fraction', 1).marks).toEqual(scene('decimal', 1).marks);
  expect(scene('decimal', 1.5).dropped.at(-1)).toBe('hub_base_dia');
  expect(faultOf({ ...scene('decimal', 1.5), dropped: [] })).toBeUndefined();
});

test.each([360, 320])('bolt numbers stay apart from 4 to 68 bolts at %s points', (side) => {
  for (let count = 4; count <= 68; count += 4) {
    const scene = layOutBoltRing(tighteningSequence(count).order, side, measure);
    const numbers = scene.texts.map(inkOf);
    expect([
      count,
      numbers.length,
      anyOverlap(numbers),
      numbers.some((box) => isOutside(box, scene)),
    ]).toEqual([count, count, false, false]);
  }
});

test.each([
  [12, '1 5 9 3 7 11 2 6 10 4 8 12'],
  [20, '1 13 5 17 9 3 15 7 19 11 2 14 6 18 10 4 16 8 20 12'],
])('%s bolts carry their steps, read clockwise from the top', (count, steps) => {
  const { texts } = layOutBoltRing(tighteningSequence(count).order, 360, measure);
  const bearing = (text) => {
    const { x, y, width, height } = inkOf(text);
    return (Math.atan2(x + width / 2 - 180, 180 - y - height / 2) + 2 * Math.PI) % (2 * Math.PI);
  };
  expect(
    [...texts]
      .sort((a, b) => bearing(a) - bearing(b))
      .map(({ text }) => text)
      .join(' '),
  ).toBe(steps);
});
