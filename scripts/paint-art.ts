// Paints the module pictures, the app icon and the splash from the app's own drawings, into assets/.
import fs from 'node:fs';
import { findItem, splitLink } from '@/lib/catalog/links';
import { findCatalog } from '@/lib/modules/registry';
import { createPainter } from '@/lib/device/painter';
import { layOut } from '@/lib/drawing/layout';
import { DARK, LIGHT } from '@/lib/theme/palette';
import { headlessSkia } from './headless-skia';

const MODULES = [
  '/pipe?nps=2&schedule=160',
  '/flanges?nps=2&class=600',
  '/valves?nps=3&class=300&type=gate',
  '/fittings?nps=1&type=elbow_90_lr',
  '/olets?nps=3&nps2=1',
  '/blanks?nps=6&class=150',
  '/gaskets?nps=4&class=150&type=fullFace',
];
const ICON = '/flanges?nps=4&class=150#Drilling';
const ICON_COLORS = { ...DARK, sheet: LIGHT.bar, metal: DARK.accent, muted: DARK.ink, ink: DARK.ink };

async function main() {
  const { library, typeface } = await headlessSkia();
  const painter = createPainter(library, typeface);

  /** `points` sets the line weight, and `fill` how much of the square the part takes. */
  function paint(file, entry, colors, { pixels, points, fill, ground }) {
    const [link, title] = entry.split('#');
    const { path, params } = splitLink(link);
    const detail = findItem(findCatalog(path), params).detail({});
    const { drawing } = detail.sections.find((section) => section.title === title) ?? detail;
    const frame = { width: points + 16, height: points + 22, textScale: 1, measure: painter.measure };
    const scene = layOut({ ...drawing, toScale: true }, () => undefined, frame);
    const surface = library.Skia.Surface.Make(pixels, pixels);
    const canvas = surface.getCanvas();
    canvas.clear(library.Skia.Color(ground ?? 'transparent'));
    canvas.translate(pixels / 2, pixels / 2);
    canvas.scale((pixels * fill) / points, (pixels * fill) / points);
    canvas.translate(-scene.part.x - scene.part.width / 2, -scene.part.y - scene.part.height / 2);
    canvas.drawPicture(painter.record(scene, colors));
    fs.writeFileSync(`assets/${file}.png`, surface.makeImageSnapshot().encodeToBytes());
  }

  fs.mkdirSync('assets/modules', { recursive: true });
  for (const link of MODULES)
    for (const [scheme, colors] of Object.entries({ light: LIGHT, dark: DARK }))
      paint(`modules/${splitLink(link).path}-${scheme}`, link, colors, {
        pixels: 192,
        points: 76,
        fill: 0.96,
      });
  paint('icon', ICON, ICON_COLORS, { pixels: 1024, points: 76, fill: 0.82, ground: LIGHT.bar });
  paint('icon-foreground', ICON, ICON_COLORS, { pixels: 1024, points: 76, fill: 0.58 });
}

main();
