import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ensureInstalled, EXPO, ROOT, run } from './project.mjs';

const [platform = 'ios', ...args] = process.argv.slice(2);
ensureInstalled();

// Prebuild copies Expo and React Native into `dependencies`, which is for the command alone.
const manifestPath = join(ROOT, 'package.json');
const manifest = readFileSync(manifestPath);
run(process.execPath, [EXPO, 'prebuild', '--platform', platform, '--no-install']);
writeFileSync(manifestPath, manifest);

run(process.execPath, [EXPO, `run:${platform}`, '--device', ...args]);
