import type { SizeLabel } from '@/lib/units/size';
import { IS_SCHEDULE, NumberReader } from './numbers';
import { readSizes, type SizeMention, type Sizes } from './sizes';
import { PIPE_TERM, type Term } from './terms';
import { tokenize, type Token } from './tokens';

export type Query = Sizes & { class?: string; schedule?: string; terms: Term[] };

/** A pipe has one size, so in "2 80" and "2 40 pipe" the last number is its schedule. */
function takeBareSchedule(mentions: SizeMention[], terms: Term[]): string | undefined {
  const last = mentions.at(-1);
  if (!last || mentions.length < 2 || last.unit || last.isChained || !IS_SCHEDULE.has(last.text))
    return undefined;
  const isPipe = terms.length === 0 ? Number(last.text) >= 40 : terms.every((term) => term === PIPE_TERM);
  return isPipe ? mentions.pop()?.text : undefined;
}

export function parseQuery(text: string, sizeLabel: SizeLabel): Query {
  const tokens = tokenize(text);
  const terms: Term[] = [];
  const numbers = new NumberReader(tokens, terms);
  const thicknessWords: number[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const { isNumber, meaning } = tokens[index] as Token;
    if (isNumber) numbers.read(index);
    else if (meaning?.terms) terms.push(...meaning.terms);
    else if (meaning?.schedule) numbers.schedule ??= meaning.schedule;
    else if (meaning?.marker === 'thickness') thicknessWords.push(index);
  }
  for (const index of thicknessWords) numbers.dropThickness(index);

  const { mentions, bareClasses } = numbers;
  const pressureClass = numbers.class ?? (sizeLabel === 'DN' ? bareClasses.pop() : bareClasses.shift())?.text;
  // With sizes shown as DN, what is left over once the class is known is a size: "150 300 wn".
  if (sizeLabel === 'DN') mentions.unshift(...bareClasses);
  const bareIsDn =
    sizeLabel === 'DN' &&
    (pressureClass !== undefined || mentions.some(({ text: each }) => Number(each) > 48));

  const schedule = numbers.schedule ?? (pressureClass ? undefined : takeBareSchedule(mentions, terms));

  return {
    ...readSizes(mentions, bareIsDn),
    class: pressureClass,
    schedule,
    terms: terms.length > 1 ? [...new Set(terms)] : terms,
  };
}
