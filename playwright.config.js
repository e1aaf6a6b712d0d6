const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/programs');

const PORT = Number(process.env.PORT ?? 8090);

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    // A worker would answer before page.route does. install.spec.js lets it in.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `node scripts/serve.js dist ${PORT}`, port: PORT },
});
