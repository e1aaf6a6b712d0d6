import type { SizeLabel } from '@/lib/units/size';
import { LARGEST_NPS, withoutThicknesses } from './mentions';
import { IS_SCHEDULE, readNumbers } from './numbers';
import { readSizes, type SizeMention, type Sizes } from './sizes';
import { PIPE_TERM, type Term } from './terms';
import { tokenize } from './tokens';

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
  const numbers = readNumbers(tokens);
  const terms = [...new Set([...numbers.angles, ...tokens.flatMap(({ meaning }) => meaning?.terms ?? [])])];
  const mentions = withoutThicknesses(numbers.mentions, tokens);
  const { bareClasses } = numbers;
  const showsDn = sizeLabel === 'DN';

  const pressureClass = numbers.class ?? (showsDn ? bareClasses.pop() : bareClasses.shift())?.text;
  // With sizes shown as DN, what is left over once the class is known is a size: "150 300 wn".
  if (showsDn) mentions.unshift(...bareClasses);
  const schedule =
    numbers.schedule ??
    tokens.find(({ meaning }) => meaning?.schedule)?.meaning?.schedule ??
    (pressureClass ? undefined : takeBareSchedule(mentions, terms));
  const bareIsDn =
    showsDn && (pressureClass !== undefined || mentions.some((each) => Number(each.text) > LARGEST_NPS));

  return { ...readSizes(mentions, bareIsDn), class: pressureClass, schedule, terms };
}
