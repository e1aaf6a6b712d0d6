import type * as SkiaPackage from '@shopify/react-native-skia';
import { measureText } from '@/lib/drawing/measure-text';
import { clockwise, HATCH, PENS, type Pen, type Stroke } from '@/lib/drawing/pens';
import { isCircle } from '@/lib/drawing/shapes';
import type { Mark, Scene } from '@/lib/drawing/types';
import { memoize } from '@/lib/memoize';
import type { Palette } from '@/lib/theme/palette';

/** Passed in, so that Skia's headless build can stand in for the phone's. */
type Library = Pick<typeof SkiaPackage, 'Skia' | 'PaintStyle' | 'PathVerb' | 'StrokeJoin' | 'TileMode'>;

/** A gradient is not anti-aliased, so each side of a hatch line fades over this many points. */
const HATCH_FADE = 0.45;

/** A pen's paints, in the order in which they go on. */
function paintsOf({ Skia, PaintStyle, StrokeJoin, TileMode }: Library, pen: Pen, colors: Palette) {
  const filled = (color: keyof Palette) => {
    const paint = Skia.Paint();
    paint.setAntiAlias(true);
    paint.setColor(Skia.Color(colors[color]));
    return paint;
  };
  const stroked = ({ color, width, dashes }: Stroke) => {
    const paint = filled(color);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width);
    paint.setStrokeJoin(StrokeJoin.Round);
    if (dashes) paint.setPathEffect(Skia.PathEffect.MakeDash(dashes, 0));
    return paint;
  };
  const hatched = (ground: keyof Palette) => {
    const across = (distance: number) => ({ x: distance * Math.SQRT1_2, y: distance * Math.SQRT1_2 });
    const paint = filled(ground);
    paint.setShader(
      Skia.Shader.MakeLinearGradient(
        across(-HATCH_FADE / 2),
        across(HATCH.pitch - HATCH_FADE / 2),
        [ground, HATCH.color, HATCH.color, ground, ground].map((color) => Skia.Color(colors[color])),
        [0, HATCH_FADE, HATCH.width, HATCH.width + HATCH_FADE, HATCH.pitch].map((at) => at / HATCH.pitch),
        TileMode.Repeat,
      ),
    );
    return paint;
  };
  const fill = pen.hatched ? hatched : filled;
  return [...(pen.stroke ? [stroked(pen.stroke)] : []), ...(pen.fill ? [fill(pen.fill)] : [])];
}

function paintMark(
  { Skia, PathVerb }: Library,
  canvas: SkiaPackage.SkCanvas,
  { role, outlines }: Mark,
  paints: SkiaPackage.SkPaint[],
): void {
  const isArea = PENS[role].fill !== undefined;
  const commands: number[][] = [];
  for (const outline of outlines) {
    if (isCircle(outline)) continue;
    (isArea ? clockwise(outline) : outline).forEach((point, index) =>
      commands.push([index === 0 ? PathVerb.Move : PathVerb.Line, point[0], point[1]]),
    );
    if (isArea) commands.push([PathVerb.Close]);
  }
  const path = commands.length > 0 ? Skia.Path.MakeFromCmds(commands) : null;
  const circles = outlines.filter(isCircle);
  for (const paint of paints) {
    if (path) canvas.drawPath(path, paint);
    for (const { center, radius } of circles) canvas.drawCircle(center[0], center[1], radius, paint);
  }
  path?.dispose();
}

/** Paints scenes with Skia, for phones and the build scripts. lib/drawing/svg.ts is its twin. */
export function createPainter(library: Library, typeface: SkiaPackage.SkTypeface) {
  const { Skia } = library;
  const fontOf = memoize((size: number) => {
    const font = Skia.Font(typeface, size);
    font.setSubpixel(true);
    font.setLinearMetrics(true);
    return font;
  });
  const paintsFor = memoize((colors: Palette) => memoize((pen: Pen) => paintsOf(library, pen, colors)));
  const inkOf = memoize((color: string) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    return paint;
  });

  function record({ width, height, marks, texts }: Scene, colors: Palette) {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording({ x: 0, y: 0, width, height });
    for (const mark of marks) paintMark(library, canvas, mark, paintsFor(colors)(PENS[mark.role]));
    for (const { text, x, baseline, size, tone } of texts)
      canvas.drawText(text, x, baseline, inkOf(colors[tone]), fontOf(size));
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }

  return { measure: measureText, record };
}

export type Painter = ReturnType<typeof createPainter>;
