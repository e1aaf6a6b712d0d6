const fs = require('node:fs');
const { chromium } = require('@playwright/test');
const { writeWorker } = require('../../scripts/export-web');
const { findChromium } = require('../../scripts/programs');
const { serve } = require('../../scripts/serve');
const { test: appTest, expect, byId, figure, title, press, follow } = require('./app');

const VALVE = '/valves?nps=6&class=300&type=gate';

/** A copy of the build on a server of its own, which the test may change or stop. */
const test = appTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  site: async ({}, runTest, info) => {
    const folder = info.outputPath('site');
    fs.cpSync('dist', folder, { recursive: true });
    const { server, url } = await serve(folder);
    const stop = () => new Promise((resolve) => server.close(resolve).closeAllConnections());
    await runTest({ folder, url, stop });
    await stop();
  },
  baseURL: ({ site }, runTest) => runTest(site.url),
});

async function install(page, link) {
  await page.goto(link);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

const expectDrawnValve = async (page) => {
  await expect(figure(page, 'length')).toHaveText('15.88 in');
  // A blank drawing compresses to almost nothing.
  await expect.poll(async () => (await byId(page, 'drawing').screenshot()).length).toBeGreaterThan(8000);
};

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('after one visit, a reload, a deep link and a datasheet need no server', async ({ page, site }) => {
    await page.addInitScript(() => (window.print = () => (window.top.printed = window.frameElement.srcdoc)));
    await install(page, '/settings');
    await site.stop();
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await page.reload();
    await expect(title(page)).toHaveText('Settings');
    await page.goto(VALVE);
    await expectDrawnValve(page);
    await press(page, 'Share datasheet');
    await expect.poll(() => page.evaluate(() => window.printed)).toContain('15.88 in');
    await page.goto('/');
    await follow(page, /^Pipe/);
    await expect(figure(page, 'wall')).toBeVisible();
    const fonts = await page.evaluate(async () =>
      [...(await document.fonts.ready)].map(({ status }) => status),
    );
    expect(fonts).toEqual(['loaded', 'loaded', 'loaded']);
  });

  test('a new build replaces the old one whole, and keeps favorites', async ({ page, site }) => {
    await install(page, VALVE);
    await press(page, 'Add to favorites');
    const script = fs
      .globSync('_expo/**/*.js', { cwd: site.folder })
      .find((file) => fs.readFileSync(`${site.folder}/${file}`, 'utf8').includes('Search: 6 150 wn'));
    const next = script.replace(/[0-9a-f]{32}/, 'f'.repeat(32));
    const rewrite = (from, to, old, fresh) => {
      const text = fs.readFileSync(`${site.folder}/${from}`, 'utf8');
      fs.rmSync(`${site.folder}/${from}`);
      fs.writeFileSync(`${site.folder}/${to}`, text.replaceAll(old, fresh));
    };
    rewrite(script, next, 'Pipe Fitting Reference', 'The next build');
    rewrite('index.html', 'index.html', script, next);
    await writeWorker(site.folder);

    await page.goto('/');
    await expect(title(page)).toHaveText('Pipe Fitting Reference');
    const isKept = (file) => page.evaluate(async (path) => Boolean(await caches.match(`/${path}`)), file);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect.poll(async () => [await isKept(script), await isKept(next)]).toEqual([false, true]);
    await site.stop();
    await page.reload();
    await expect(title(page)).toHaveText('The next build');
    await page.goto('/favorites');
    await expect(byId(page, 'list-item')).toContainText('6" Class 300');
  });

  test('it has a sound manifest, asks to keep its data, and clears a notch', async ({ page }) => {
    await page.addInitScript(() => (navigator.storage.persist = async () => (window.wasAsked = true)));
    const cdp = await page.context().newCDPSession(page);
    await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, left: 30 } });
    await install(page, VALVE);
    const { errors, data } = await cdp.send('Page.getAppManifest');
    expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
    for (const { src } of JSON.parse(data).icons) expect((await page.request.get(`/${src}`)).ok()).toBe(true);
    expect(await page.evaluate(() => window.wasAsked)).toBe(true);
    expect(await page.getByRole('button', { name: 'Back' }).boundingBox()).toMatchObject({ x: 30 });
    expect((await title(page).boundingBox()).y).toBeGreaterThanOrEqual(47);
  });
});

test('it draws with WebGL off, from a compressed script', async ({ site }) => {
  const browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-3d-apis'] });
  const page = await browser.newPage({ viewport: { width: 360, height: 640 } });
  const [script] = await Promise.all([page.waitForResponse('**/_expo/**'), page.goto(site.url + VALVE)]);
  expect(script.headers()['content-encoding']).toMatch(/br|gzip/);
  expect(await page.evaluate(() => document.createElement('canvas').getContext('webgl'))).toBeNull();
  await expectDrawnValve(page);
  await browser.close();
});

test.describe('on a bad connection', () => {
  test.use({ expectedErrors: /Failed to load resource/ });

  test('the page says that it is loading, and then that it could not', async ({ page }) => {
    const held = new Promise((resolve) => page.route('**/_expo/**', resolve));
    await page.goto(VALVE, { waitUntil: 'commit' });
    await expect(page.getByRole('status')).toHaveText('Loading Pipe Fitting Reference…');
    await (await held).abort();
    await expect(page.getByRole('status')).toHaveText(/Couldn't load the app/);
  });

  test('the figures and the drawing show without the fonts', async ({ page }) => {
    await page.route('**/*.ttf', (route) => route.abort());
    await page.goto(VALVE);
    await expectDrawnValve(page);
  });
});
