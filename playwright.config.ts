import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

// Not the app's own port, so that tests can run beside a planner that is in use.
const PORT = Number(process.env.TEST_PORT ?? 4218);

export const TABLET = { viewport: { width: 1180, height: 820 } };
const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

export const BROWSER = {
  baseURL: `http://localhost:${PORT}`,
  locale: 'en-US',
  timezoneId: 'UTC',
  // It would answer the requests that tests route, and spoil a cold start.
  serviceWorkers: 'block',
  launchOptions: { executablePath: process.env.HEADLESS_PATH ?? process.env.CHROMIUM_PATH },
};

// A test's page is closed before optimised code pays for itself. These save a quarter of its work.
const FOR_SHORT_VISITS = [
  '--disable-gpu',
  '--disable-software-rasterizer',
  '--js-flags=--no-turbofan --no-maglev --liftoff-only --min-semi-space-size=32',
];

const server = (folder, port) => ({ command: `node e2e/serve.mjs ${folder} ${port}`, port });
export const SERVER = server('dist', PORT);

/** Written by `node scripts/build.mjs --tablet-twins`. */
const TWINS = { dist: '.cache/tablet-twins', port: PORT + 1 };

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.cache/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: [['list'], ['json', { outputFile: '.cache/playwright.json' }]],
  use: { ...BROWSER, launchOptions: { ...BROWSER.launchOptions, args: FOR_SHORT_VISITS } },
  // Either build is enough to run its own projects.
  webServer: [
    ...(existsSync('dist') ? [SERVER] : []),
    ...(existsSync(TWINS.dist) ? [server(TWINS.dist, TWINS.port)] : []),
  ],
  projects: [
    { name: 'tablet', use: TABLET, grepInvert: /@phone-only|@twins-only/ },
    { name: 'phone', use: PHONE, grep: /acceptance (1|4|5|11):|@phone/, grepInvert: /@twins-only/ },
    {
      name: 'tablet-twins',
      use: { ...TABLET, hasTouch: true, baseURL: `http://localhost:${TWINS.port}` },
      grep: /acceptance [1-4]:|@twins/,
      metadata: { dist: TWINS.dist },
    },
  ],
});
