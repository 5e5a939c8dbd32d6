import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { appFiles, filesUnder } from './app-files.js';
import { CONTENT_SECURITY_POLICY } from './content-security-policy.mjs';
import { ensureInstalled, ENV, EXPO, ROOT, run } from './project.mjs';

export const DIST = join(ROOT, 'dist');
/** The build for tests only, with the tablet's twins in place of the browser's. */
export const TABLET_TWINS = join(ROOT, '.cache/tablet-twins');
const SHIMS = join(ROOT, 'e2e/tablet-twins');
const STAMP = '.source-hash';

/**
 * @param {string} folder
 * @returns {string}
 */
function sourceHash(folder) {
  const hash = createHash('sha256');
  for (const file of [...appFiles(), ...(folder === TABLET_TWINS ? filesUnder(SHIMS) : [])]) {
    hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/**
 * @param {string} folder
 * @param {string} html
 */
function addToHead(folder, html) {
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('<title>', `${html}\n    <title>`));
}

export function buildWeb(folder = DIST) {
  ensureInstalled();
  const hash = sourceHash(folder);
  const env = { ...ENV, TABLET_TWINS: folder === TABLET_TWINS ? '1' : '' };
  run(process.execPath, [EXPO, 'export', '--platform', 'web', '--output-dir', folder], { env });
  // In the page, so that it holds on any server. The development server needs a looser one.
  addToHead(
    folder,
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />`,
  );
  if (folder === TABLET_TWINS) {
    addToHead(folder, `<style>${readFileSync(join(SHIMS, 'page.css'), 'utf8')}</style>`);
  } else {
    if (filesUnder(folder).some((file) => file.includes('__common'))) {
      throw new Error('Two lazy modules share code, which would load first: see lazy-screen.tsx.');
    }
    run(process.execPath, ['scripts/service-worker.mjs', folder]);
  }
  writeFileSync(join(folder, STAMP), hash);
}

export function ensureBuilt(folder = DIST) {
  ensureInstalled();
  const stamp = join(folder, STAMP);
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== sourceHash(folder)) buildWeb(folder);
}
