// Lets the browser build in the given folder open without its server. Nothing else is cached.
import { join } from 'node:path';

import { generateSW } from 'workbox-build';

import { HASHED_NAME } from './server.mjs';

const [directory = 'dist'] = process.argv.slice(2);
const { warnings } = await generateSW({
  globDirectory: directory,
  globPatterns: ['**/*'],
  // The default leaves out node_modules, where Expo puts the fonts and SQLite.
  globIgnores: ['metadata.json', '**/*.map', '**/node_modules/**/*.png'],
  maximumFileSizeToCacheInBytes: 4_000_000,
  dontCacheBustURLsMatching: HASHED_NAME,
  swDest: join(directory, 'sw.js'),
  importScripts: ['sw-code-cache.js'],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/oauthredirect/],
  // An open page has all of its code and carries on with it. The next launch gets the new build.
  skipWaiting: true,
  clientsClaim: true,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
