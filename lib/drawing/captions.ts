import type { MeasureText, SceneText } from './types';

export type Caption = {
  label: string;
  figure: string;
  /** The figure after a tap. The wider of the two is reserved, so that a tap moves no line. */
  otherFigure: string;
  flag?: string;
};

type Word = { text: string; width: number; reserved: number; tone: SceneText['tone']; opensLine: boolean };
/** A caption's words, measured once however many ways it is then wrapped. */
export type MeasuredCaption = { words: Word[]; size: number; space: number };
/** `lines` holds what is written now; the size also has room for the other figure. */
export type CaptionBlock = { lines: Word[][]; width: number; height: number; size: number; space: number };

export const lineHeight = (size: number) => Math.round(size * 1.2);

/** A line may break before the bracket in "3-1/4 in (3-7/32)". */
function splitAtBracket(figure: string): [string, string] {
  const at = figure.indexOf(' (');
  return at < 0 ? [figure, ''] : [figure.slice(0, at), figure.slice(at + 1)];
}

export function measureCaption(caption: Caption, size: number, measure: MeasureText): MeasuredCaption {
  const word = (text: string, tone: Word['tone'], opensLine: boolean, otherText = text): Word => {
    const width = measure(text) * size;
    const reserved = otherText === text ? width : Math.max(width, measure(otherText) * size);
    return { text, tone, opensLine, width, reserved };
  };
  const [figure, aside] = splitAtBracket(caption.figure);
  const [otherFigure, otherAside] = splitAtBracket(caption.otherFigure);
  const words = caption.label.split(' ').map((text) => word(text, 'muted', false));
  words.push(word(figure, 'ink', true, otherFigure));
  if (aside || otherAside) words.push(word(aside, 'ink', false, otherAside));
  if (caption.flag) words.push(word(caption.flag, 'accent', true));
  return { words, size, space: measure(' ') * size };
}

/** Wraps a caption to `maxWidth`. Where it is stacked or must wrap, its figure starts a new line. */
export function wrapCaption(caption: MeasuredCaption, maxWidth: number, stacked: boolean): CaptionBlock {
  const { words, size, space } = caption;
  const isOneLine = !stacked && words.reduce((sum, word) => sum + word.reserved + space, -space) <= maxWidth;
  const lines: Word[][] = [];
  let line: Word[] = [];
  let used = 0;
  let width = 0;
  for (const word of words) {
    const opens = word.opensLine && !isOneLine && (stacked || lines.length === 1);
    if (lines.length === 0 || opens || used + space + word.reserved > maxWidth) {
      lines.push((line = []));
      used = -space;
    }
    if (word.text) line.push(word);
    used += space + word.reserved;
    width = Math.max(width, used);
  }
  const height = lines.length * lineHeight(size);
  return { lines: lines.filter((each) => each.length > 0), width, height, size, space };
}

/** Where the words sit in a block that they do not fill: 0 is its left or top, and 1 its right or bottom. */
export type Alignment = { x: number; y: number };

export function captionTexts(block: CaptionBlock, left: number, top: number, align: Alignment): SceneText[] {
  const { lines, size, space } = block;
  const first = top + (block.height - lines.length * lineHeight(size)) * align.y;
  const texts: SceneText[] = [];
  lines.forEach((words, index) => {
    const width = words.reduce((total, word) => total + word.width + space, -space);
    const baseline = first + index * lineHeight(size) + size * 0.96;
    let x = left + (block.width - width) * align.x;
    words.forEach(({ text, tone, width: wordWidth }, place) => {
      const run = place > 0 ? texts.at(-1) : undefined;
      if (run?.tone === tone) run.text += ` ${text}`;
      else texts.push({ text, x, baseline, size, tone });
      x += wordWidth + space;
    });
  });
  return texts;
}
