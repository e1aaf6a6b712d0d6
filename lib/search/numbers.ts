import { CLASSES, SCHEDULES } from '@/lib/catalog/axes';
import { numberValue } from '@/lib/units/typed-text';
import { lexicon } from './lexicon';
import { inchSize, npsOfDn, type SizeMention } from './sizes';
import type { Marker, Term } from './terms';
import type { Token } from './tokens';

const IS_CLASS = new Set(CLASSES);
export const IS_SCHEDULE = new Set(SCHEDULES);
const ANGLES = new Set(['45', '90', '180']);
const LINE_PIPE_GRADES = new Set(['42', '46', '52', '56', '60', '65', '70', '80']);
/** "CL 2" after a material is its grade, not a pressure class. */
const LOWEST_CLASS = 25;
const THICKEST = 1.5;

const markerOf = (token: Token | undefined): Marker | undefined => token?.meaning?.marker;
const isUnknownWord = (token: Token | undefined) => token !== undefined && !token.isNumber && !token.meaning;
const UNITS: Partial<Record<Marker, SizeMention['unit']>> = { inch: 'inch', nps: 'inch', dn: 'dn', mm: 'mm' };

type Mention = SizeMention & { from: number; to: number };

/** Sorts a query's numbers into class, schedule, angle and sizes, by the words on either side. */
export class NumberReader {
  class: string | undefined;
  schedule: string | undefined;
  bareClasses: Mention[] = [];
  mentions: Mention[] = [];
  /** The last token taken by a number before it, which the next number cannot use too. */
  private spent = -1;

  constructor(
    private tokens: Token[],
    private terms: Term[],
  ) {}

  read(index: number): void {
    const { tokens } = this;
    if (index <= this.spent) return;
    const { text, isJoined } = tokens[index] as Token;
    const previous = index - 1 > this.spent ? tokens[index - 1] : undefined;
    const next = tokens[index + 1];
    const before = markerOf(previous);
    const after = markerOf(next);
    const isStainless =
      next?.text === 's' && IS_SCHEDULE.has(`${text}S`) && (next.isJoined || before === 'schedule');

    if (before === 'before' && after !== 'inch' && after !== 'pound') return;
    if (before === 'schedule' && after !== 'inch' && (previous?.text !== 's' || IS_SCHEDULE.has(text)))
      return this.takeSchedule(isStainless ? `${text}S` : text, index + Number(isStainless));
    if (isStainless && !(isJoined && isUnknownWord(previous)))
      return this.takeSchedule(`${text}S`, index + 1);
    if (before === 'class' && after !== 'inch') {
      if (IS_CLASS.has(text) || (previous?.text !== 'c' && Number(text) >= LOWEST_CLASS))
        this.takeClass(text, index + Number(after === 'pound'));
      if (previous?.text !== 'c' || isJoined || IS_CLASS.has(text)) return;
    }
    if (
      isJoined &&
      previous &&
      !previous.isNumber &&
      !previous.meaning?.terms &&
      !before &&
      !previous.meaning?.schedule
    )
      return;
    if (before === 'pound' && Number(text) >= LOWEST_CLASS && after !== 'inch')
      return this.takeClass(text, index);
    if (before !== 'dn' && this.readBySuffix(index, after)) return;
    if (after === 'after' || (next?.isJoined && isUnknownWord(next) && next.text.length < 3)) return;
    this.readSize(index, before);
  }

  private takeSchedule(schedule: string, last: number): void {
    this.schedule ??= schedule;
    // A reducer's second wall, as in "sch 40 x 80", is not a size.
    const secondWall = markerOf(this.tokens[last + 1]) === 'by' && Number(this.tokens[last + 2]?.text) >= 10;
    this.spent = secondWall ? last + 2 : last;
  }

  private takeClass(pressureClass: string, last: number): void {
    this.class ??= pressureClass;
    this.spent = last;
  }

  private readBySuffix(index: number, after: Marker | undefined): boolean {
    const { text } = this.tokens[index] as Token;
    const beyond = this.tokens[index + 2];
    // In "150 #300" and "2 class 300" the marker belongs to the number after it.
    const pointsOn = beyond?.isNumber && (after !== 'pound' || beyond.isJoined) && IS_CLASS.has(beyond.text);
    if (after === 'pound' && Number(text) >= LOWEST_CLASS && !pointsOn) this.takeClass(text, index + 1);
    else if (after === 'class' && IS_CLASS.has(text) && !pointsOn) this.takeClass(text, index + 1);
    else if (after === 'thousand' && IS_CLASS.has(`${text}000`)) this.takeClass(`${text}000`, index + 1);
    else if (after === 'schedule' && IS_SCHEDULE.has(text) && !beyond?.isNumber && !beyond?.meaning?.schedule)
      this.takeSchedule(text, index + 1);
    else if (ANGLES.has(text) && after !== 'dn' && after !== 'mm' && !this.continuesDnPair(index))
      this.terms.push(...(lexicon().meanings.get(text)?.terms ?? []));
    else return after === 'thousand' || after === 'degree';
    return true;
  }

  private followsSize = (index: number) =>
    markerOf(this.tokens[index - 1]) === 'by' && this.mentions.at(-1)?.to === index - 2;

  private continuesDnPair = (index: number) => this.followsSize(index) && this.mentions.at(-1)?.unit === 'dn';

  private readSize(index: number, before: Marker | undefined): void {
    const { tokens } = this;
    const token = tokens[index] as Token;
    const fraction = tokens[index + 1];
    const isMixed =
      fraction?.isNumber &&
      Number(token.text) <= 48 &&
      /^\d\/\d+$/.test(fraction.text) &&
      !this.isThickness(index + 1) &&
      !this.isBranchAfterRun(token.text, fraction.text);
    const text = isMixed ? `${token.text}-${fraction.text}` : token.text;
    let to = isMixed ? index + 1 : index;
    const after = markerOf(tokens[to + 1]);
    // In "150 DN 50" the marker belongs to the number after it.
    const ownsSuffix =
      after !== undefined &&
      after !== 'nps' &&
      !(
        tokens[to + 1]?.text === 'dn' &&
        tokens[to + 2]?.isNumber &&
        (before === 'dn' || !tokens[to + 1]?.isJoined)
      );
    const suffix = ownsSuffix ? UNITS[after] : undefined;
    if (suffix) to++;
    const prefix = before === 'dn' || before === 'nps' ? UNITS[before] : undefined;
    const unit = suffix === 'mm' && prefix === 'dn' ? prefix : (suffix ?? prefix);
    const isGrade =
      before === 'by' &&
      token.isJoined &&
      !tokens[index - 1]?.isJoined &&
      !suffix &&
      LINE_PIPE_GRADES.has(text);
    const from = prefix ? index - 1 : index;
    const mention = { text, unit, from, to, isChained: this.followsSize(from) };
    this.spent = to;
    if (isGrade) return;
    const startsDnPair = markerOf(tokens[to + 1]) === 'by' && npsOfDn(text) !== undefined;
    if (
      !unit &&
      IS_CLASS.has(text) &&
      !this.continuesDnPair(index) &&
      !startsDnPair &&
      !(mention.isChained && Number(this.mentions.at(-1)?.text) >= Number(text))
    )
      this.bareClasses.push(mention);
    else this.mentions.push(mention);
  }

  private isThickness(index: number): boolean {
    const word = this.tokens[index + (markerOf(this.tokens[index + 1]) === 'inch' ? 2 : 1)];
    return markerOf(word) === 'thickness' && word?.text.startsWith('th') === true;
  }

  /** "6 3/4 sockolet" is two sizes, since there is no NPS 6-3/4. */
  private isBranchAfterRun = (whole: string, fraction: string) =>
    !inchSize(`${whole}-${fraction}`).nps &&
    this.tokens.some((token) =>
      token.meaning?.terms?.some(({ kinds }) => /^\^olets|reduc/.test(kinds.source)),
    );

  /** Drops the smaller number beside a thickness word. "1 in wall" alone is still a size. */
  dropThickness(index: number): void {
    const inchesOf = ({ text, unit }: Mention) => numberValue(text) / (unit === 'mm' ? 25.4 : 1);
    const [thinnest] = this.mentions
      .filter((mention) => mention.to === index - 1 || mention.from === index + 1)
      .sort((a, b) => inchesOf(a) - inchesOf(b));
    const isSure =
      this.mentions.length > 1 || this.tokens[index]?.text.startsWith('th') || thinnest?.text.includes('.');
    if (thinnest && isSure && inchesOf(thinnest) <= THICKEST)
      this.mentions = this.mentions.filter((each) => each !== thinnest);
  }
}
