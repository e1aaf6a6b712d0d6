// Paints the module pictures, the app icon and the splash from the app's own drawings, into assets/ and public/.
import fs from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { findItem } from '@/lib/catalog/links';
import { CATALOGS, findCatalog } from '@/lib/modules/registry';
import { createPainter } from '@/lib/device/painter';
import { layOut } from '@/lib/drawing/layout';
import { DARK, LIGHT } from '@/lib/theme/palette';
import { headlessSkia } from './headless-skia';

const ICON = { nps: '4', class: '150' };
const SCHEMES = { light: LIGHT, dark: DARK };
const ICON_COLORS = { ...DARK, sheet: LIGHT.bar, metal: DARK.accent, muted: DARK.ink, ink: DARK.ink };

async function main() {
  const { library, typeface } = await headlessSkia();
  const painter = createPainter(library, typeface);

  /** `points` sets the line weight, and `fill` how much of the square the part takes. */
  function paint(file, drawing, colors, { pixels, points, fill, ground }) {
    const frame = { width: points + 16, height: points + 22, textScale: 1, measure: painter.measure };
    const scene = layOut({ ...drawing, toScale: true }, () => undefined, frame);
    const surface = library.Skia.Surface.Make(pixels, pixels);
    const canvas = surface.getCanvas();
    canvas.clear(library.Skia.Color(ground ?? 'transparent'));
    canvas.translate(pixels / 2, pixels / 2);
    canvas.scale((pixels * fill) / points, (pixels * fill) / points);
    canvas.translate(-scene.part.x - scene.part.width / 2, -scene.part.y - scene.part.height / 2);
    canvas.drawPicture(painter.record(scene, colors));
    fs.writeFileSync(`${file}.png`, surface.makeImageSnapshot().encodeToBytes());
  }

  fs.rmSync('assets/modules', { recursive: true, force: true });
  fs.mkdirSync('assets/modules');
  for (const catalog of CATALOGS) {
    const { drawing } = findItem(catalog, catalog.picture).detail({});
    for (const [scheme, colors] of Object.entries(SCHEMES))
      paint(`assets/modules/${catalog.id}-${scheme}`, drawing, colors, {
        pixels: 192,
        points: 76,
        fill: 0.96,
      });
  }
  await writeIndex('assets/modules/index.ts');

  const { sections } = findItem(findCatalog('flanges'), ICON).detail({});
  const { drawing } = sections.find(({ title }) => title === 'Drilling');
  const icon = (file, look) => paint(file, drawing, ICON_COLORS, { points: 76, ...look });
  icon('assets/icon', { pixels: 1024, fill: 0.82, ground: LIGHT.bar });
  icon('assets/icon-foreground', { pixels: 1024, fill: 0.58 });
  // Inside the middle 80%, which a launcher's mask leaves whole.
  for (const pixels of [192, 512]) icon(`public/icon-${pixels}`, { pixels, fill: 0.74, ground: LIGHT.bar });
}

/** Metro finds an asset only by a literal `require`. */
async function writeIndex(filepath) {
  const entries = CATALOGS.map(
    ({ id }) => `'${id}': { light: require('./${id}-light.png'), dark: require('./${id}-dark.png') },`,
  );
  const source = `// Written by \`npm run art\`.
    export const MODULE_ART: Record<string, { light: number; dark: number }> = {\n${entries.join('\n')}};`;
  fs.writeFileSync(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
}

main();
