import type { SizeLabel } from '@/lib/units/size';
import { IS_SCHEDULE, NumberReader } from './numbers';
import { readSizes, type Sizes } from './sizes';
import { PIPE_TERM, type Term } from './terms';
import { tokenize, type Token } from './tokens';

export type Query = Sizes & { class?: string; schedule?: string; terms: Term[] };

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

  // A pipe has one size, so in "2 80 pipe" the other number is its schedule.
  const last = mentions.at(-1);
  const hasBareSchedule =
    !numbers.schedule &&
    mentions.length > 1 &&
    !last?.unit &&
    !last?.isChained &&
    terms.includes(PIPE_TERM) &&
    terms.length === 1;
  const schedule =
    hasBareSchedule && IS_SCHEDULE.has(last?.text ?? '') ? mentions.pop()?.text : numbers.schedule;

  return {
    ...readSizes(mentions, bareIsDn),
    class: pressureClass,
    schedule,
    terms: terms.length > 1 ? [...new Set(terms)] : terms,
  };
}
