// The browser build for tests only, which takes the tablet's file wherever a browser can run it.
const { existsSync } = require('node:fs');
const { join, relative, sep } = require('node:path');

/** The twins whose tablet side needs a device. Each entry is the start of a path. */
const STAY_WEB = [
  'device/',
  'ui/announce/',
  'ui/dragging/',
  'ui/PickerField/',
  'ui/TextField/caret',
  'ui/TextField/field-keys',
  'ui/TextField/growing',
  'ui/theme/window-theme',
];

const ROOT = join(__dirname, '../..');
const inProject = (/** @type {string} */ path) => relative(ROOT, path).replaceAll(sep, '/');
const isAppCode = (/** @type {string} */ path) => !/^e2e\/|node_modules/.test(inProject(path));

/**
 * @param {import('metro-resolver').CustomResolver} resolve
 * @returns {import('metro-resolver').CustomResolver}
 */
exports.withTabletTwins = (resolve) => (context, name, platform) => {
  const found = resolve(context, name, platform);
  if (found.type !== 'sourceFile' || !isAppCode(found.filePath)) return found;
  if (STAY_WEB.some((start) => inProject(found.filePath).startsWith(start))) return found;
  const filePath = found.filePath.replace(/\.web(\.tsx?)$/, '$1');
  return existsSync(filePath) ? { ...found, filePath } : found;
};
