import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CONTENT_SECURITY_POLICY } from './content-security-policy.mjs';
import { ensureInstalled, EXPO, ROOT, run } from './project.mjs';

export const DIST = join(ROOT, 'dist');
const STAMP = join(DIST, '.source-hash');

const SOURCES =
  'app assets components context device planner public runtime scripts storage sync ui ' +
  'app.config.ts babel.config.js index.ts metro.config.js package-lock.json';

/**
 * @param {string} path
 * @returns {string[]}
 */
export function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/** @returns {string} */
function sourceHash() {
  const hash = createHash('sha256');
  for (const file of SOURCES.split(' ').flatMap((name) => filesUnder(join(ROOT, name)))) {
    if (!file.includes('.test.')) hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function exportWeb() {
  run(process.execPath, [EXPO, 'export', '--platform', 'web', '--output-dir', DIST]);
  // In the page, so that it holds on any server. The development server needs a looser one.
  const page = join(DIST, 'index.html');
  const policy = `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('<title>', `${policy}\n    <title>`));
}

export function buildWeb() {
  ensureInstalled();
  const hash = sourceHash();
  exportWeb();
  if (filesUnder(DIST).some((file) => file.includes('__common'))) {
    throw new Error('Two lazy modules share code, which would load first: see lazy-screen.tsx.');
  }
  run(process.execPath, ['scripts/service-worker.mjs', DIST]);
  writeFileSync(STAMP, hash);
}

export function ensureBuilt() {
  ensureInstalled();
  if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sourceHash()) buildWeb();
}
