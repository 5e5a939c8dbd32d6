import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { filesUnder } from './app-files.js';
import { ensureChromium, PLAYWRIGHT } from './chromium.mjs';
import { ensureInstalled, ENV, EXPO, ROOT } from './project.mjs';
import { DIST } from './web-build.mjs';

// Babel, Jest and ESLint spend much of their time collecting short-lived objects.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

const MEGABYTE = 1_000_000;
const tests = { passed: 0, failed: 0 };
/** @type {string[]} */
const failedChecks = [];

/**
 * @param {string} name
 * @param {boolean} passed
 */
function report(name, passed) {
  if (!passed) failedChecks.push(name);
  console.log(`${passed ? '✓' : '✗'} ${name}`);
}

/**
 * Runs a Node program. After a failure, the other checks still run.
 * @param {string} name
 * @param {string[]} args
 * @param {{ env?: Record<string, string>, live?: boolean }} [options] Only one check at a time
 * prints as it goes. The others print when they end, if they failed.
 */
async function check(name, args, { env, live } = {}) {
  const began = performance.now();
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    env: { ...ENV, NODE_OPTIONS, ...env },
    stdio: live ? 'inherit' : 'pipe',
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  const [status] = await once(child, 'close');
  if (status !== 0) console.log(output);
  report(`${name} (${Math.round((performance.now() - began) / 1000)} s)`, status === 0);
}

/**
 * Adds a test runner's own counts, from the report that it wrote.
 * @template Report
 * @param {string} path
 * @param {(report: Report) => [passed: number, failed: number]} counts
 */
function addTests(path, counts) {
  const file = join(ROOT, path);
  if (!existsSync(file)) return;
  const [passed, failed] = counts(JSON.parse(readFileSync(file, 'utf8')));
  tests.passed += passed;
  tests.failed += failed;
  rmSync(file);
}

/**
 * @param {string} name
 * @param {string} folder
 * @param {RegExp} pattern
 * @param {number} limit in megabytes
 */
function checkSize(name, folder, pattern, limit) {
  const files = existsSync(folder) ? filesUnder(folder).filter((file) => pattern.test(file)) : [];
  const size = files.reduce((sum, file) => sum + statSync(file).size, 0) / MEGABYTE;
  report(`${name} is ${size.toFixed(2)} MB, of at most ${limit}`, size > 0 && size <= limit);
}

async function runJest() {
  const args = [
    'node_modules/jest/bin/jest.js',
    `--maxWorkers=${Math.min(4, availableParallelism())}`,
    '--json',
    '--outputFile=.cache/jest.json',
  ];
  await check('Jest, under the iOS and Android presets', args, { live: true });
  addTests('.cache/jest.json', (/** @type {Record<string, number>} */ counts) => [
    counts.numPassedTests ?? 0,
    counts.numFailedTests ?? 0,
  ]);
}

async function runPlaywright(/** @type {Record<string, string>} */ env) {
  await check('Playwright', [PLAYWRIGHT, 'test'], { env, live: true });
  addTests(
    '.cache/playwright.json',
    (/** @type {{ stats: { expected: number, unexpected: number } }} */ { stats }) => [
      stats.expected,
      stats.unexpected,
    ],
  );
}

async function checkBrowserBuilds() {
  await check('Browser build', ['scripts/build.mjs', '--if-needed']);
  checkSize('JavaScript in dist/', DIST, /\.js$/, 3.5);
  await check('Browser build with the tablet’s twins', [
    'scripts/build.mjs',
    '--tablet-twins',
    '--if-needed',
  ]);
}

async function checkNativeBuilds() {
  // Hermes' compiler, which catches what a device could not run, has no build for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  for (const platform of ['ios', 'android']) {
    const folder = join(ROOT, '.cache', platform);
    const args = [EXPO, 'export', '--platform', platform, '--output-dir', folder, ...flags];
    await check(`Export for ${platform}`, args);
    checkSize(`The ${platform} export`, folder, /./, 8);
  }
}

async function checkSource() {
  await check('TypeScript', ['scripts/typecheck.mjs']);
  await check('ESLint', ['node_modules/eslint/bin/eslint.js', '--max-warnings=0', '.']);
  await check('Prettier', ['node_modules/prettier/bin/prettier.cjs', '--check', '.']);
}

ensureInstalled();
const browser = ensureChromium();
mkdirSync(join(ROOT, '.cache'), { recursive: true });

// Jest runs on a fake clock, so it can share the machine with the build. The browser tests
// spend much of their time waiting, which leaves room for checks that use one core.
await Promise.all([runJest(), checkBrowserBuilds()]);
await Promise.all([runPlaywright(browser), checkSource().then(checkNativeBuilds)]);

if (failedChecks.length > 0) console.log(`\nChecks that failed:\n  ${failedChecks.join('\n  ')}`);
console.log(`\n${tests.passed} passed, ${tests.failed} failed`);
process.exitCode = failedChecks.length === 0 ? 0 : 1;
