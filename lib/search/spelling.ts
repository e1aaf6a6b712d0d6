import { plainText } from '@/lib/units/typed-text';

const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const NUMBER_WORDS = new Map([
  ...UNITS.split(' ').map((word, value) => [word, value] as const),
  ['twenty', 20],
  ['thirty', 30],
  ['forty', 40],
]);
const WORD = `(?:${[...NUMBER_WORDS.keys()].join('|')})`;
const SPELLED_WHOLE = new RegExp(`\\b${WORD}(?:[ -]${WORD})?(?=(?: \\d/\\d)?[ -]inch)`, 'g');
const SPELLED_FRACTION = /\b(?:and )?(?:(?:a|one)[ -])?(half|quarter|three[ -]quarter)s?(?=[ -]inch)/g;
const FRACTIONS: Record<string, string> = { half: '1/2', quarter: '1/4' };

const THOUSANDS = /\b([1-9]),(000|500)\b|\b([1-9])\.(000|500)(?= ?(?:#|lb))/g;
const COMMA_BETWEEN_CELLS = /[a-z"#],\S|\d,[a-z]/;
const DECIMAL_COMMA = /\b([0-3]),(5|50|25|75)\b(?!\/)|(\d),(\d\d?)(?![\d/"#]| ?in)/g;
const SPACED_FRACTION = /\b([1357]) ?\/ ?([248]|16)\b/g;
const FRACTION_AFTER_MARK = /\b([1-3])"-?(1\/[24])"?/g;

/** Japanese and Korean lists give a thickness in mm as "4.5t" or "t4.5". */
const THICKNESS_T = /(?<![\d./]|[a-wyz])([\d.]+)t\b|(?<![a-wyz/]|\d(?=t))t=?(\d\d?\.\d+)(?:mm)?/g;
/** They give the style as a letter: "90E(S)", "REDUCER(E)", "T(R)". */
const LETTERED = /(elbow|\d[e°]|90|reducer|tee|\b[rt]) ?\(([lsrce])\)/g;
const LETTERS: Record<string, string> = { l: 'lr', s: 'sr', r: 'reducing', c: 'conc', e: 'ecc' };
const lettered = (_: string, part: string, letter: string) =>
  part.startsWith('t') ? `tee ${letter === 'r' ? LETTERS.r : ''} ` : `${part} ${LETTERS[letter]} `;

const spelledWhole = (words: string) =>
  String(words.split(/[ -]/).reduce((sum, word) => sum + (NUMBER_WORDS.get(word) ?? 0), 0));

/** Lowercases a query, and gives each way of writing a number one spelling. */
export function respelled(query: string): string {
  let text = plainText(query.replace(/[º˚]/g, '°').replace(/[∅⌀]/g, 'ø').replace(/\*/g, 'x'));
  if (text.includes('inch'))
    text = text
      .replace(SPELLED_FRACTION, (_, name: string) => FRACTIONS[name] ?? '3/4')
      .replace(SPELLED_WHOLE, spelledWhole);
  if (text.includes('(')) text = text.replace(LETTERED, lettered);
  if (/\dt|t=?\d/.test(text)) text = text.replace(THICKNESS_T, '$1$2mm thk');
  if (text.includes('xd')) text = text.replace(/(\d) ?xd\b/, '$1d');
  if (text.includes('00')) text = text.replace(THOUSANDS, '$1$2$3$4');
  if (text.includes(',') && !COMMA_BETWEEN_CELLS.test(text)) text = text.replace(DECIMAL_COMMA, '$1$3.$2$4');
  if (text.includes('/'))
    text = text.replace(SPACED_FRACTION, '$1/$2').replace(FRACTION_AFTER_MARK, '$1-$2"');
  return text;
}
