import { amountOf, entryText, isBlank, withKey, type Entry } from './entry';
import { evaluate, MOST_SIXTEENTHS, type Operator, type Outcome } from './evaluate';

/**
 * `lastEntry` is the keys pressed, separated by spaces, so backspace is simply one key fewer. A recalled
 * amount is written into it as L (a length) or N (a plain number) and its sixteenths.
 */
export type CalcState = { memoryInSixteenths: number; lastEntry: string };

export const STORED_KEY = /^([\d'"+−×÷=±!]|([1-9]|1[0-5])\/16|[LN]-?\d{1,8})$/;
const OVERFLOW = '!';
const MOST_KEYS = 400;

type Sheet = {
  done: { operator: Operator; entry: Entry }[];
  operator: Operator;
  entry: Entry;
  /** The expression that `entry` is the result of. */
  solved?: string;
  refusal?: string;
  isError?: boolean;
};
const BLANK: Sheet = { done: [], operator: '+', entry: {} };

const isOperator = (key: string): key is Operator => ['+', '−', '×', '÷'].includes(key);

/** A trailing operator is left out. */
const stepsOf = ({ done, operator, entry }: Sheet) =>
  isBlank(entry) && done.length > 0 ? done : [...done, { operator, entry }];

const outcomeOf = (sheet: Sheet): Outcome =>
  evaluate(stepsOf(sheet).map(({ operator, entry }) => ({ operator, amount: amountOf(entry) })));

const expressionOf = (steps: Sheet['done']) =>
  steps
    .map(({ operator, entry }, index) =>
      index === 0 ? entryText(entry) || '0' : `${operator} ${entryText(entry)}`,
    )
    .join(' ');

/** Undefined for a key that does nothing here. */
function afterKey(sheet: Sheet, key: string): Sheet | undefined {
  if (sheet.isError) return undefined;
  const { done, entry, operator } = sheet;
  if (key === OVERFLOW) return { ...sheet, isError: true };
  if (key === '±') return { done, operator, entry: { ...entry, isNegative: !entry.isNegative } };
  if (/^[LN]/.test(key)) {
    const fixed = { sixteenths: Number(key.slice(1)), isLength: key.startsWith('L') };
    return { done, operator, entry: { fixed, isNegative: isBlank(entry) && entry.isNegative } };
  }
  if (key !== '=' && !isOperator(key)) {
    const next = withKey(entry, key);
    return next && { done, operator, entry: next };
  }
  if (key === '=' && (sheet.solved !== undefined || (done.length === 0 && isBlank(entry)))) return undefined;
  const outcome = outcomeOf(sheet);
  if ('refusal' in outcome) return sheet.refusal ? undefined : { ...sheet, refusal: outcome.refusal };
  if (isOperator(key)) return { done: stepsOf(sheet), operator: key, entry: {} };
  const solved = `${expressionOf(stepsOf(sheet))} =`;
  return 'amount' in outcome
    ? { ...BLANK, entry: { fixed: outcome.amount }, solved }
    : { ...BLANK, isError: true, solved };
}

const keysOf = ({ lastEntry }: CalcState) => (lastEntry === '' ? [] : lastEntry.split(' '));
const replay = (keys: string[]) => keys.reduce((sheet, key) => afterKey(sheet, key) ?? sheet, BLANK);

function withStoredKey(state: CalcState, key: string): CalcState {
  const keys = keysOf(state);
  const sheet = afterKey(replay(keys), key);
  if (!sheet) return state;
  // A long history is cut at a result. Within one expression, only = gets past the limit.
  if (keys.length >= MOST_KEYS / 2 && key === '=' && sheet.entry.fixed && sheet.solved) {
    const { sixteenths, isLength } = sheet.entry.fixed;
    return { ...state, lastEntry: `${isLength ? 'L' : 'N'}${sixteenths}` };
  }
  return keys.length >= MOST_KEYS && key !== '=' ? state : { ...state, lastEntry: [...keys, key].join(' ') };
}

function withMemoryChange(state: CalcState, sign: number): CalcState {
  const solved = withStoredKey(state, '=');
  const { entry, refusal, isError } = replay(keysOf(solved));
  if (refusal || isError) return solved;
  const memoryInSixteenths = state.memoryInSixteenths + sign * amountOf(entry).sixteenths;
  return Math.abs(memoryInSixteenths) > MOST_SIXTEENTHS
    ? withStoredKey(solved, OVERFLOW)
    : { ...solved, memoryInSixteenths };
}

export function pressKey(state: CalcState, key: string): CalcState {
  switch (key) {
    case 'C':
      return { ...state, lastEntry: '' };
    case '⌫':
      return { ...state, lastEntry: keysOf(state).slice(0, -1).join(' ') };
    case 'MC':
      return { ...state, memoryInSixteenths: 0 };
    case 'MR':
      return withStoredKey(state, `L${state.memoryInSixteenths}`);
    case 'M+':
    case 'M−':
      return withMemoryChange(state, key === 'M+' ? 1 : -1);
    default:
      return withStoredKey(state, key);
  }
}

export function displayOf(state: CalcState) {
  const sheet = replay(keysOf(state));
  const { done, operator, entry, solved, refusal, isError } = sheet;
  const shown = isBlank(entry) && !entry.isNegative ? (done.at(-1)?.entry ?? entry) : entry;
  return {
    expression: solved ?? (done.length > 0 ? expressionOf([...done, { operator, entry }]) : ''),
    figure: isError ? 'Error' : entryText(shown) || '0',
    amount: isError ? undefined : amountOf(shown),
    refusal,
  };
}
