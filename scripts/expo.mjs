import { ensureInstalled, EXPO, run } from './project.mjs';

ensureInstalled();
run(process.execPath, [EXPO, ...process.argv.slice(2)]);
