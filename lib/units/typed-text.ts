const PLAIN = /^[ -&(-_a-~]*$/;

/** Lowercases what a person typed or pasted, and reduces its quotes, dashes and fractions to ASCII. */
export function plainText(typed: string): string {
  const text = typed.toLowerCase();
  if (PLAIN.test(text)) return text;
  return (
    text
      // Small figures stand apart from the number before them: 1¹⁄₁₆ is not 11/16.
      .replace(/(?:(\d)[-.]?)?([¼-¾⅐-⅞]|[¹²³⁰⁴-⁹]+)/g, '$1 $2')
      .replace(/[‘’′´`]/g, "'")
      .replace(/''|[“”„″]/g, '"')
      .replace(/[‐-―−]/g, '-')
      .replace(/×/g, 'x')
      .normalize('NFKC')
      .replace(/[⁄∕]/g, '/')
  );
}

/** Matches "1-1/2", "1 1/2", "1.1/2", "3/4", "1.5", ".5" and "6". */
export const NUMBER = String.raw`(?:\d+(?:\s*-\s*|\s+|\.))?\d+\s*/\s*\d+|\d*\.\d+|\d+\.?`;

/** The value of text that matches NUMBER. Not finite when it divides by zero. */
export function numberValue(text: string): number {
  if (!text.includes('/')) return Number(text);
  const [denominator = 1, numerator = 0, whole = 0] = text.split(/\D+/).map(Number).reverse();
  return whole + numerator / denominator;
}
