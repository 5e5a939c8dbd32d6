// The quick check, for use while editing: types, and the lint, format and nearby Jest tests of
// whatever differs from the last commit, or from the commit that is named.
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { ensureInstalled, ROOT, run } from './project.mjs';

const [since = 'HEAD'] = process.argv.slice(2);

const git = (/** @type {string[]} */ ...args) =>
  execFileSync('git', args, { cwd: ROOT, encoding: 'utf8' }).split('\0').filter(Boolean);

/**
 * @param {string[]} command
 * @param {string[]} files
 */
function runOn(command, files) {
  if (files.length > 0) run(process.execPath, [...command, ...files]);
}

const changed = [
  ...git('diff', '-z', '--name-only', '--diff-filter=d', since),
  ...git('ls-files', '-z', '--others', '--exclude-standard'),
];
const code = changed.filter((file) => /\.(tsx?|m?js)$/.test(file));
// By folder, because every screen test imports the whole app and so is "related" to any change.
const tests = [...new Set(code.map(dirname))].flatMap((folder) =>
  readdirSync(join(ROOT, folder))
    .filter((name) => /\.test\.tsx?$/.test(name))
    .map((name) => join(folder, name)),
);

ensureInstalled();
run(process.execPath, ['scripts/typecheck.mjs']);
runOn(['node_modules/prettier/bin/prettier.cjs', '--check', '--ignore-unknown'], changed);
runOn(['node_modules/eslint/bin/eslint.js', '--max-warnings=0'], code);
runOn(['node_modules/jest/bin/jest.js', '--selectProjects=ios', '--runTestsByPath'], tests);
console.log('The quick check passed.');
