const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { appFiles } = require('../app-files');

const EXPORT_LIST = /^export \{([^}]*)\};\s*$/m;

/**
 * Metro bundles the whole of a one-file library. This writes a copy that exports only the names
 * which appear in our files that import it, and the minifier then drops the rest.
 * @param {string} root
 * @param {string} library
 * @param {string} file its ES module, under node_modules
 * @returns {string} the copy's path
 */
function withUsedExports(root, library, file) {
  const importers = appFiles()
    .filter((path) => /\.[jt]sx?$/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .filter((text) => text.includes(`from '${library}'`));
  const words = new Set(importers.join().match(/\w+/g));
  const code = readFileSync(join(root, 'node_modules', library, file), 'utf8').replace(
    EXPORT_LIST,
    (_, /** @type {string} */ list) =>
      `export {${list.split(',').filter((entry) => words.has(entry.trim().split(' ').at(-1) ?? ''))}};`,
  );
  const folder = join(root, '.cache/libraries');
  // Named by its content, so that builds can run side by side.
  const copy = join(folder, `${createHash('sha256').update(code).digest('hex').slice(0, 16)}.js`);
  mkdirSync(folder, { recursive: true });
  if (!existsSync(copy)) writeFileSync(copy, code);
  return copy;
}

module.exports = { withUsedExports };
