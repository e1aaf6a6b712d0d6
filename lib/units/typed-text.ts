const VULGAR_FRACTIONS: Record<string, string> = {
  '½': '1/2',
  '¼': '1/4',
  '¾': '3/4',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
};
const PLAIN = /^[ -&(-_a-~]*$/;

/** Lowercases what a person typed or pasted, and reduces its quotes, dashes and fractions to ASCII. */
export function plainText(typed: string): string {
  const text = typed.toLowerCase();
  if (PLAIN.test(text)) return text;
  return text
    .replace(/[-.]?([½¼¾⅛⅜⅝⅞])/g, (_, sign: string) => ` ${VULGAR_FRACTIONS[sign]}`)
    .replace(/[‘’′´`]/g, "'")
    .replace(/''|[“”„″]/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(/[⁄∕]/g, '/')
    .replace(/×/g, 'x')
    .normalize('NFKC');
}

/** Matches "1-1/2", "1 1/2", "1.1/2", "3/4", "1.5", ".5" and "6". */
export const NUMBER = String.raw`(?:\d+(?:\s*-\s*|\s+|\.))?\d+\s*/\s*\d+|\d*\.\d+|\d+\.?`;

/** The value of text that matches NUMBER. Not finite when it divides by zero. */
export function numberValue(text: string): number {
  if (!text.includes('/')) return Number(text);
  const [denominator = 1, numerator = 0, whole = 0] = text.split(/\D+/).map(Number).reverse();
  return whole + numerator / denominator;
}
