const { execFileSync } = require('node:child_process');
const { test, expect, press, store } = require('./app');

const output = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' });

/** Presses Share, and takes the page that the browser was asked to print. */
async function sharedHtml(page, link) {
  await page.goto(link);
  await press(page, 'Share datasheet');
  await page.waitForFunction(() => window.printed);
  return page.evaluate(() => window.printed.html);
}

async function printed(context, html, format, path) {
  const sheet = await context.newPage();
  await sheet.setContent(html);
  await sheet.pdf({ format, path });
  await sheet.close();
  return {
    pages: Number(/Pages:\s+(\d+)/.exec(output('pdfinfo', path))[1]),
    text: output('pdftotext', path, '-').replace(/\s+/g, ' '),
  };
}

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.print = () =>
      (window.top.printed = { html: window.frameElement.srcdoc, name: window.top.document.title });
  }),
);

test('check 11: the PDF has the drawing, the table and the citation', async ({ page, context }, info) => {
  const html = await sharedHtml(page, '/valves?nps=6&class=300&type=gate&ends=RTJ');
  expect(await page.evaluate(() => window.printed.name)).toBe('6in Class 300 wedge gate valve RTJ');
  const path = info.outputPath('valve.pdf');
  const { pages, text } = await printed(context, html, 'Letter', path);
  expect(pages).toBe(1);
  for (const words of [
    '6" Class 300 wedge gate valve, RTJ',
    '16.50 in',
    'ASME B16.10',
    'Fit-up',
    '16.94 in',
    'R45',
    'Unconfirmed',
    'Units: inches',
    `data version ${require('../../lib/data/tables/version.json').version}`,
    'Verify critical dimensions',
  ])
    expect(text).toContain(words);
  // The drawings are vectors, so their captions are text in the PDF.
  expect(html.match(/<svg/g).length).toBeGreaterThanOrEqual(2);
  expect(text).toContain('Not to scale');
});

test('the longest item of each module fits one page, on Letter and on A4', async ({
  page,
  context,
}, info) => {
  await store(page, 'settings', { unit: 'mm', sizeLabel: 'DN', fractionDefault: false });
  const links = JSON.parse(output(process.execPath, 'scripts/run-ts.js', 'test/longest-items.ts'));
  expect(links.length).toBeGreaterThanOrEqual(7);
  for (const [index, link] of links.entries()) {
    const html = await sharedHtml(page, link);
    for (const format of ['Letter', 'A4']) {
      const { pages } = await printed(context, html, format, info.outputPath(`${index}-${format}.pdf`));
      expect(pages, `${link} on ${format}`).toBe(1);
    }
  }
});

test('a joint and the longest pocket chart each share as one page', async ({ page, context }, info) => {
  await store(page, 'settings', { unit: 'mm', sizeLabel: 'DN', fractionDefault: false });
  for (const [link, words] of [
    [
      '/bolt-up?nps=8&class=300&insert=paddle&washers=2&k=0.16&stress=50',
      ['7 in (178 mm)', 'B7, K 0.16, root area', 'mark the bolts 1, 5, 9, 3'],
    ],
    ['/bolt-chart?class=400', ['Class 400, RF', '1200 B', 'Unconfirmed', 'Verify critical dimensions']],
  ]) {
    const { pages, text } = await printed(
      context,
      await sharedHtml(page, link),
      'Letter',
      info.outputPath(`${words.length}.pdf`),
    );
    expect(pages, link).toBe(1);
    for (const each of words) expect(text).toContain(each);
  }
});
