import type { MeasureText, SceneText } from './types';

export type Caption = {
  label: string;
  figure: string;
  /** The figure after a tap. The wider of the two is reserved, so that a tap moves no line. */
  otherFigure: string;
  flag?: string;
};

type Word = { text: string; width: number; tone: SceneText['tone'] };
type Line = { words: Word[]; reserved: number };
export type CaptionBlock = { lines: Line[]; width: number; height: number };

export const lineHeight = (size: number) => Math.round(size * 1.2);

/** Wraps a caption to `maxWidth`. A stacked caption puts its figure on a line of its own. */
export function wrapCaption(
  caption: Caption,
  maxWidth: number,
  stacked: boolean,
  size: number,
  measure: MeasureText,
): CaptionBlock {
  const space = measure(' ') * size;
  const lines: Line[] = [];
  const add = (text: string, tone: Word['tone'], breakBefore: boolean, otherText = text) => {
    const word = { text, tone, width: measure(text) * size };
    const reserved = otherText === text ? word.width : Math.max(word.width, measure(otherText) * size);
    const last = lines[lines.length - 1];
    if (!last || breakBefore || last.reserved + space + reserved > maxWidth) {
      lines.push({ words: [word], reserved });
    } else {
      last.words.push(word);
      last.reserved += space + reserved;
    }
  };
  for (const word of caption.label.split(' ')) add(word, 'muted', false);
  add(caption.figure, 'ink', stacked, caption.otherFigure);
  if (caption.flag) add(caption.flag, 'accent', stacked);
  const width = Math.max(...lines.map((line) => line.reserved));
  return { lines, width, height: lines.length * lineHeight(size) };
}

export function captionTexts(
  block: CaptionBlock,
  left: number,
  top: number,
  centered: boolean,
  size: number,
  measure: MeasureText,
): SceneText[] {
  const space = measure(' ') * size;
  const texts: SceneText[] = [];
  block.lines.forEach(({ words }, index) => {
    const width = words.reduce((total, word) => total + word.width + space, -space);
    const baseline = top + index * lineHeight(size) + size * 0.96;
    let x = centered ? left + (block.width - width) / 2 : left;
    words.forEach(({ text, tone, width: wordWidth }, place) => {
      const run = place > 0 ? texts.at(-1) : undefined;
      if (run?.tone === tone) run.text += ` ${text}`;
      else texts.push({ text, x, baseline, size, tone });
      x += wordWidth + space;
    });
  });
  return texts;
}
