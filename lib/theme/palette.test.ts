import { DARK, LIGHT } from './palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_ON = {
  ink: ['sheet', 'ground', 'accentWash', 'pressed', 'metal', 'trim'],
  muted: ['sheet', 'ground', 'accentWash', 'pressed'],
  accent: ['sheet', 'ground', 'accentWash', 'pressed'],
  onAccent: ['accent'],
  onBar: ['bar', 'barPressed'],
  onBarMuted: ['bar'],
  barAccent: ['bar'],
};

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('%s text meets WCAG AA on every ground it stands on', (_, colors) => {
  const weak = Object.entries(TEXT_ON).flatMap(([text, grounds]) =>
    grounds
      .filter((ground) => {
        const pair = [luminance(colors[text]) + 0.05, luminance(colors[ground]) + 0.05];
        return Math.max(...pair) / Math.min(...pair) < 4.5;
      })
      .map((ground) => `${text} on ${ground}`),
  );
  expect(weak).toEqual([]);
});
