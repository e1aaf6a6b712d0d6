import type * as SkiaPackage from '@shopify/react-native-skia';
import { isCircle } from '@/lib/drawing/shapes';
import type { Mark, MeasureText, Point, Scene } from '@/lib/drawing/types';
import { memoize } from '@/lib/memoize';
import type { Palette } from '@/lib/theme/palette';

/** Passed in, so that Skia's headless build can stand in for the phone's. */
type Library = Pick<typeof SkiaPackage, 'Skia' | 'PaintStyle' | 'PathVerb' | 'StrokeJoin' | 'TileMode'>;
type Pens = Record<Mark['role'], { stroke?: SkiaPackage.SkPaint; fill?: SkiaPackage.SkPaint }>;

const MEASURING_SIZE = 100;
const HATCH_STEP = 4.2;

function makePens({ Skia, PaintStyle, StrokeJoin, TileMode }: Library, colors: Palette): Pens {
  const fill = (color: string) => {
    const paint = Skia.Paint();
    paint.setAntiAlias(true);
    paint.setColor(Skia.Color(color));
    return paint;
  };
  const stroke = (color: string, width: number, dashes?: number[]) => {
    const paint = fill(color);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width);
    paint.setStrokeJoin(StrokeJoin.Round);
    if (dashes) paint.setPathEffect(Skia.PathEffect.MakeDash(dashes, 0));
    return paint;
  };
  const hatched = fill(colors.metal);
  hatched.setShader(
    Skia.Shader.MakeLinearGradient(
      { x: 0, y: 0 },
      { x: HATCH_STEP, y: HATCH_STEP },
      [colors.metal, colors.hatch, colors.hatch, colors.metal, colors.metal].map((color) =>
        Skia.Color(color),
      ),
      [0, 0.08, 0.16, 0.24, 1],
      TileMode.Repeat,
    ),
  );
  // An area is stroked first and filled after, which hides half of this width and every inner seam.
  const outline = stroke(colors.ink, 2.2);
  return {
    metal: { stroke: outline, fill: hatched },
    body: { stroke: outline, fill: fill(colors.metal) },
    void: { stroke: outline, fill: fill(colors.sheet) },
    trim: { stroke: outline, fill: fill(colors.trim) },
    ghost: { stroke: stroke(colors.outline, 2), fill: fill(colors.sheet) },
    solid: { fill: fill(colors.ink) },
    edge: { stroke: stroke(colors.ink, 1) },
    hidden: { stroke: stroke(colors.muted, 0.9, [4, 2.5]) },
    center: { stroke: stroke(colors.muted, 0.7, [11, 2.5, 2, 2.5]) },
    dimension: { stroke: stroke(colors.accent, 0.9) },
    arrow: { fill: fill(colors.accent) },
    patch: { fill: fill(colors.sheet) },
  };
}

/** Overlapping outlines of opposite winding would cancel, so all are turned the same way. */
function woundOneWay(points: readonly Point[]): readonly Point[] {
  let area = 0;
  points.forEach((point, index) => {
    const next = points[index + 1] ?? points[0] ?? point;
    area += point[0] * next[1] - next[0] * point[1];
  });
  return area < 0 ? [...points].reverse() : points;
}

function paintMark(
  { Skia, PathVerb }: Library,
  canvas: SkiaPackage.SkCanvas,
  mark: Mark,
  { stroke, fill }: Pens[Mark['role']],
): void {
  const commands: number[][] = [];
  for (const outline of mark.outlines) {
    if (isCircle(outline)) continue;
    (fill ? woundOneWay(outline) : outline).forEach((point, index) =>
      commands.push([index === 0 ? PathVerb.Move : PathVerb.Line, point[0], point[1]]),
    );
    if (fill) commands.push([PathVerb.Close]);
  }
  const path = commands.length > 0 ? Skia.Path.MakeFromCmds(commands) : null;
  const circles = mark.outlines.filter(isCircle);
  for (const paint of [stroke, fill]) {
    if (!paint) continue;
    if (path) canvas.drawPath(path, paint);
    for (const { center, radius } of circles) canvas.drawCircle(center[0], center[1], radius, paint);
  }
  path?.dispose();
}

/** Paints scenes for the screen, the datasheet and the build scripts. It decides nothing about placement. */
export function createPainter(library: Library, typeface: SkiaPackage.SkTypeface) {
  const { Skia } = library;
  const fontOf = memoize((size: number) => {
    const font = Skia.Font(typeface, size);
    font.setSubpixel(true);
    font.setLinearMetrics(true);
    return font;
  });
  const pensFor = memoize((colors: Palette) => makePens(library, colors));
  const inkOf = memoize((color: string) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    return paint;
  });
  const characterWidth = memoize((character: string) => {
    const font = fontOf(MEASURING_SIZE);
    return (font.getGlyphWidths(font.getGlyphIDs(character))[0] ?? 0) / MEASURING_SIZE;
  });

  const measure: MeasureText = (text) => {
    let width = 0;
    for (let index = 0; index < text.length; index++) width += characterWidth(text.charAt(index));
    return width;
  };

  function paint(canvas: SkiaPackage.SkCanvas, scene: Scene, colors: Palette): void {
    const pens = pensFor(colors);
    for (const mark of scene.marks) paintMark(library, canvas, mark, pens[mark.role]);
    for (const { text, x, baseline, size, tone } of scene.texts)
      canvas.drawText(text, x, baseline, inkOf(colors[tone]), fontOf(Math.round(size * 4) / 4));
  }

  function record(scene: Scene, colors: Palette) {
    const recorder = Skia.PictureRecorder();
    paint(recorder.beginRecording({ x: 0, y: 0, width: scene.width, height: scene.height }), scene, colors);
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }

  function pngBase64(scene: Scene, colors: Palette, density: number): string {
    const surface = Skia.Surface.Make(scene.width * density, scene.height * density);
    if (!surface) throw new Error('No memory for the drawing');
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(colors.sheet));
    canvas.scale(density, density);
    paint(canvas, scene, colors);
    const image = surface.makeImageSnapshot();
    const encoded = image.encodeToBase64();
    image.dispose();
    surface.dispose();
    return encoded;
  }

  return { measure, record, pngBase64 };
}

export type Painter = ReturnType<typeof createPainter>;
