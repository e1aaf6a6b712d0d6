const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { test, expect } = require('./app');

/** Runs in the page. The largest difference in any color channel, averaged over a block two points square. */
async function worstDifference({ svg, png, ground, font }) {
  const BLOCK = 4;
  const imageAt = async (src) => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    return image;
  };
  const face = `<style>@font-face{font-family:Inter_600SemiBold;src:url(data:font/ttf;base64,${font})}</style>`;
  const file = svg.replace('>', ` xmlns="http://www.w3.org/2000/svg">${face}`);
  const images = await Promise.all([
    imageAt(`data:image/png;base64,${png}`),
    imageAt(`data:image/svg+xml,${encodeURIComponent(file)}`),
  ]);
  const [{ width, height }] = images;
  const [skia, browser] = images.map((image) => {
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    context.drawImage(image, 0, 0, width, height);
    context.globalCompositeOperation = 'destination-over';
    context.fillStyle = ground;
    context.fillRect(0, 0, width, height);
    return context.getImageData(0, 0, width, height).data;
  });
  const sums = new Int32Array(skia.length / BLOCK ** 2);
  for (let at = 0; at < skia.length; at++) {
    const column = Math.floor(((at >> 2) % width) / BLOCK);
    const row = Math.floor((at >> 2) / width / BLOCK);
    sums[(row * (width / BLOCK) + column) * 4 + (at & 3)] += skia[at] - browser[at];
  }
  return sums.reduce((worst, sum) => Math.max(worst, Math.abs(sum)), 0) / BLOCK ** 2;
}

/** Out of 255. The two smooth their edges differently, and place letters to a fraction of a pixel. */
const TOLERANCE = { marks: 50, texts: 110 };

test('Skia and the browser paint the same picture, on a sample of every module', async ({ page }, info) => {
  const file = info.outputPath('samples.json');
  execFileSync(process.execPath, ['scripts/run-ts.js', 'test/painted-samples.ts', file]);
  const samples = JSON.parse(fs.readFileSync(file, 'utf8'));
  const font = fs.readFileSync('assets/fonts/Inter_600SemiBold.ttf', 'base64');
  const differenceOf = (sample) => page.evaluate(worstDifference, { ...sample, font });
  expect(samples.length).toBeGreaterThan(42);
  for (const sample of samples)
    expect.soft(await differenceOf(sample), sample.name).toBeLessThan(TOLERANCE[sample.layer]);

  // The comparison sees a fault as small as a lost dash, a turned hatch or a wrong digit.
  for (const [fault, damage] of [
    [/ stroke-dasharray="[^"]*"/g, ''],
    [/rotate\(45\)/, ''],
    [/>[2-9]/, '>1'],
  ]) {
    const sample = samples.find(({ svg }) => svg.match(fault));
    const difference = await differenceOf({ ...sample, svg: sample.svg.replace(fault, damage) });
    expect.soft(difference, String(fault)).toBeGreaterThan(TOLERANCE[sample.layer]);
  }
});
