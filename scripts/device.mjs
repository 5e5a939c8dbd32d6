import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ensureInstalled, EXPO, ROOT, run } from './project.mjs';
import { xcodeProblem } from './xcode.js';

const [platform = 'ios', ...args] = process.argv.slice(2);

if (platform === 'ios') {
  const { stdout } = spawnSync('xcodebuild', ['-version'], { encoding: 'utf8' });
  const problem = xcodeProblem(stdout ?? '');
  if (problem) {
    console.error(problem);
    process.exit(1);
  }
}
ensureInstalled();

// Prebuild copies Expo and React Native into `dependencies`, which is for the command alone.
const manifestPath = join(ROOT, 'package.json');
const manifest = readFileSync(manifestPath);
const restore = () => writeFileSync(manifestPath, manifest);
// `run` exits when prebuild fails. Ctrl-C reaches prebuild too, and so ends the same way.
const ignore = () => {};
process.on('exit', restore).on('SIGINT', ignore);
run(process.execPath, [EXPO, 'prebuild', '--platform', platform, '--no-install']);
restore();
// From here on Metro may run for hours, while its user edits the file.
process.off('exit', restore).off('SIGINT', ignore);

run(process.execPath, [EXPO, `run:${platform}`, '--device', ...args]);
