import { tighteningSequence } from '@/lib/tools/bolt-up/sequence';
import { itemLink } from '@/lib/catalog/links';
import { CATALOGS } from '@/lib/modules/registry';
import { sceneOf } from './captions';
import { allValues } from '@/lib/catalog/detail';
import { createPainter } from '@/lib/device/painter';
import { headlessSkia } from '@/scripts/headless-skia';
import { itemAt } from '@/test/items';
import { layOutBoltRing } from '@/lib/drawing/bolt-ring';

// The least room that the screen gives a drawing, on the two narrowest phones.
const WIDTHS = [360, 320];
const HEIGHT = 244;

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

function faultOf(scene) {
  const words = scene.texts.map(inkOf);
  const arrowTips = scene.marks.at(-1).outlines.map((arrow) => arrow.center ?? arrow[0]);
  if (scene.dropped.length > 0) return `dropped ${scene.dropped}`;
  if ([...words, scene.part].some((box) => isOutside(box, scene))) return 'clipped';
  if (anyOverlap([...scene.captions, scene.part]) || anyOverlap(words)) return 'overlap';
  if (
    arrowTips.some(([x, y]) =>
      scene.captions.some((box) => overlap(box, { x: x - 1, y: y - 1, width: 2, height: 2 })),
    )
  )
    return 'caption on a dimension line';
}

test.each(CATALOGS.map((catalog) => [catalog.id, catalog]))(
  'every %s item has clean captions',
  (_, catalog) => {
    const faults = [];
    const characters = new Set();
    for (const item of catalog.items()) {
      const detail = item.detail({});
      const values = allValues(detail);
      const fail = (fault) => fault && faults.push(`${itemLink(catalog, item.choice)}: ${fault}`);
      fail(new Set(values.map(({ id }) => id)).size < values.length && 'repeated value id');
      fail(!detail.drawing && !item.isGap && 'no drawing');
      for (const { drawing } of [detail, ...detail.sections].filter((each) => each.drawing)) {
        fail(
          drawing.dimensions.some(({ valueId }) => !values.some(({ id }) => id === valueId)) &&
            'unknown value id',
        );
        for (const notation of ['decimal', 'fraction', 'mm'])
          for (const width of WIDTHS) {
            const scene = sceneOf(drawing, values, notation, {
              width,
              height: HEIGHT,
              textScale: 1,
              measure,
              hint: 'Tap for fractions',
            });
            fail(faultOf(scene));
            for (const { text } of scene.texts) for (const character of text) characters.add(character);
          }
      }
    }
    expect(faults.slice(0, 10)).toEqual([]);
    expect([...characters].filter((character) => font.getGlyphIDs(character)[0] === 0)).toEqual([]);
  },
);

test('a tap moves no line, and large text drops the last dimensions first', () => {
  const detail = itemAt('/flanges?nps=1/2&class=2500').detail({});
  const scene = (notation, textScale) =>
    sceneOf(detail.drawing, allValues(detail), notation, { width: 320, height: HEIGHT, textScale, measure });
  expect(scene('fraction', 1).marks).toEqual(scene('decimal', 1).marks);
  expect(scene('decimal', 1.5).dropped.at(-1)).toBe('hub_base_dia');
  expect(faultOf({ ...scene('decimal', 1.5), dropped: [] })).toBeUndefined();
});

test.each(WIDTHS)('bolt numbers stay apart from 4 to 68 bolts at %s points', (side) => {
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
