import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { ensureChromium, PLAYWRIGHT } from './chromium.mjs';
import { ensureInstalled, ENV, EXPO, ROOT } from './project.mjs';
import { DIST, filesUnder } from './web-build.mjs';

const MEGABYTE = 1_000_000;
const tally = { passed: 0, failed: 0 };

/**
 * @param {string} name
 * @param {boolean} passed
 */
function count(name, passed) {
  tally[passed ? 'passed' : 'failed']++;
  console.log(`${passed ? '✓' : '✗'} ${name}`);
}

/**
 * Runs a Node program. A failure counts, and the checks after it still run.
 * @param {string} name
 * @param {string[]} args
 * @param {Record<string, string>} [env]
 */
function check(name, args, env) {
  console.log(`\n${name}…`);
  const { status } = spawnSync(process.execPath, args, {
    cwd: ROOT,
    env: { ...ENV, ...env },
    stdio: 'inherit',
  });
  count(name, status === 0);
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
  tally.passed += passed;
  tally.failed += failed;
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
  count(`${name} is ${size.toFixed(2)} MB, of at most ${limit}`, size > 0 && size <= limit);
}

ensureInstalled();
const browser = ensureChromium();
mkdirSync(join(ROOT, '.cache'), { recursive: true });

check('ESLint', ['node_modules/eslint/bin/eslint.js', '--max-warnings=0', '.']);
check('Prettier', ['node_modules/prettier/bin/prettier.cjs', '--check', '.']);
check('TypeScript', ['node_modules/typescript/bin/tsc']);

check('Jest, under the iOS and Android presets', [
  'node_modules/jest/bin/jest.js',
  `--maxWorkers=${Math.min(4, availableParallelism())}`,
  '--json',
  '--outputFile=.cache/jest.json',
]);
addTests('.cache/jest.json', (/** @type {Record<string, number>} */ report) => [
  report.numPassedTests ?? 0,
  report.numFailedTests ?? 0,
]);

// Hermes' compiler, which catches what a device could not run, has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
for (const platform of ['ios', 'android']) {
  const folder = join(ROOT, '.cache', platform);
  check(`Export for ${platform}`, [
    EXPO,
    'export',
    '--platform',
    platform,
    '--output-dir',
    folder,
    ...bytecode,
  ]);
  checkSize(`The ${platform} export`, folder, /./, 8);
}

check('Browser build', ['scripts/build.mjs', '--if-needed']);
checkSize('JavaScript in dist/', DIST, /\.js$/, 3.5);
check('Playwright', [PLAYWRIGHT, 'test'], browser);
addTests(
  '.cache/playwright.json',
  (/** @type {{ stats: { expected: number, unexpected: number } }} */ { stats }) => [
    stats.expected,
    stats.unexpected,
  ],
);

console.log(`\n${tally.passed} passed, ${tally.failed} failed`);
process.exitCode = tally.failed === 0 ? 0 : 1;
