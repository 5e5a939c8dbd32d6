import { ensureInstalled, EXPO, run } from './project.mjs';

ensureInstalled();
run(process.execPath, [EXPO, 'start', ...process.argv.slice(2)]);
