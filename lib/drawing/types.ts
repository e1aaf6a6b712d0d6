export type Point = readonly [x: number, y: number];
export type Circle = { center: Point; radius: number };
export type Outline = readonly Point[] | Circle;

/**
 * Areas: `metal` is cut and hatched, `body` is seen from outside, `void` is empty, `trim` is a moving or
 * sealing part, `ghost` is a neighbor, `solid` is filled with ink and `patch` blanks out what is under it.
 * Lines: `edge`, `hidden` and `center`.
 */
export type Role =
  'metal' | 'body' | 'void' | 'trim' | 'ghost' | 'solid' | 'patch' | 'edge' | 'hidden' | 'center';

/** An area's outlines merge into one piece. Later shapes cover earlier ones. */
export type Shape = { role: Role; outlines: Outline[] };

export type Dimension = { valueId: string; from: Point } & (
  { side: 'above' | 'below' | 'right'; to: Point } | { side: 'leader' }
);

/** In inches, y up. Dimensions come most important first. */
export type Drawing = { shapes: Shape[]; dimensions: Dimension[]; toScale: boolean };

export type Box = { x: number; y: number; width: number; height: number };
export type Mark = { role: Role | 'dimension' | 'arrow'; outlines: Outline[] };
export type SceneText = {
  text: string;
  x: number;
  baseline: number;
  size: number;
  tone: 'ink' | 'muted' | 'accent';
};

/** In points, y down, ready to paint. */
export type Scene = { width: number; height: number; marks: Mark[]; texts: SceneText[] };

/** The width of text at a font size of 1. */
export type MeasureText = (text: string) => number;
