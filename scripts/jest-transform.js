// Babel for Jest, set up as Metro sets it up for a device. Jest keeps a cache for each preset, and
// nearly every file compiles the same for iOS and Android, so this keeps one that both can use.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join, relative } = require('node:path');

const { createTransformer } = require('babel-jest');

/** @typedef {import('@jest/transform').TransformOptions<{ platform: string }>} Options */
/** @typedef {import('@jest/transform').SyncTransformer<unknown>} Babel */

const hash = (/** @type {string[]} */ parts) =>
  createHash('sha1').update(parts.join('\0')).digest('hex');

const SETUP = hash(
  ['scripts/jest-transform.js', 'babel.config.js', 'package-lock.json'].map((file) =>
    readFileSync(join(__dirname, '..', file), 'utf8'),
  ),
);

const TEST_CODE = /^test\b|\.test\./;

/**
 * @param {string} source
 * @param {string} path
 * @param {Options} options
 * @returns {string}
 */
function getCacheKey(source, path, { config, transformerConfig }) {
  // Outside a release build, the preset writes the platform in place of this variable only.
  const platform = source.includes('EXPO_OS') ? transformerConfig.platform : '';
  return hash([SETUP, platform, relative(config.rootDir, path), source]);
}

/** @type {Record<string, Babel>} Kept, since Babel loads its plugins again for each new one. */
const compilers = {};

/**
 * @param {string} file
 * @param {string} platform
 * @returns {Babel}
 */
function babelFor(file, platform) {
  const kind = file.includes('node_modules') ? 'library' : TEST_CODE.test(file) ? 'test' : 'app';
  const caller = {
    name: 'metro',
    bundler: 'jest',
    engine: 'hermes',
    platform,
    supportsReactCompiler: kind === 'app',
  };
  // Like Metro's `inlineRequires`: a module that a test never uses is neither compiled nor run.
  const presets = [['babel-preset-expo', { lazyImports: () => kind !== 'test' }]];
  return (compilers[`${kind} ${platform}`] ??= /** @type {Babel} */ (
    createTransformer({ caller, presets })
  ));
}

/** @type {import('@jest/transform').SyncTransformer<{ platform: string }>} */
module.exports = {
  getCacheKey,
  process(source, path, options) {
    const folder = join(options.config.cacheDirectory, 'ios-and-android');
    const cached = join(folder, getCacheKey(source, path, options));
    if (options.config.cache && existsSync(cached)) return JSON.parse(readFileSync(cached, 'utf8'));
    const file = relative(options.config.rootDir, path);
    const babel = babelFor(file, options.transformerConfig.platform);
    const result = babel.process(source, path, { ...options, instrument: false });
    // Renamed into place, so that another worker never reads half a file.
    mkdirSync(folder, { recursive: true });
    writeFileSync(`${cached}.${process.pid}`, JSON.stringify(result));
    renameSync(`${cached}.${process.pid}`, cached);
    return result;
  },
};
