const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const ROOT = join(__dirname, '..');

// Named by what they are not, so that a new folder of source counts without being added here.
const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|docs|bench|e2e|test|.*\.(md|tgz))$/;

/**
 * @param {string} folder
 * @param {RegExp} [skipped] names to leave out of the folder itself
 * @returns {string[]}
 */
function filesUnder(folder, skipped) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped?.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path) : entry.isFile() ? [path] : [];
    })
    .sort();
}

/** @returns {string[]} every file of ours that can change a build */
function appFiles() {
  return filesUnder(ROOT, NOT_SOURCE).filter((file) => !/\.test\.tsx?$/.test(file));
}

module.exports = { appFiles, filesUnder };
