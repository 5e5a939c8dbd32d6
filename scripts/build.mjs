import { buildWeb, DIST, ensureBuilt, TABLET_TWINS } from './web-build.mjs';

const folder = process.argv.includes('--tablet-twins') ? TABLET_TWINS : DIST;
if (process.argv.includes('--if-needed')) ensureBuilt(folder);
else buildWeb(folder);
