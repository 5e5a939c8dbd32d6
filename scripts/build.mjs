import { buildWeb, ensureBuilt } from './web-build.mjs';

if (process.argv.includes('--if-needed')) ensureBuilt();
else buildWeb();
