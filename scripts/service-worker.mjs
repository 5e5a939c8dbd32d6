// Lets the browser build in the given folder open without its server. Nothing else is cached.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateSW } from 'workbox-build';

import { HASHED_NAME } from './server.mjs';

const [directory = 'dist'] = process.argv.slice(2);

/**
 * A host answers for a file that is not uploaded yet with its fallback page, or with the old file.
 * Either fails this check, so the build that is installed stays.
 * @type {import('workbox-build').ManifestTransform}
 */
const withIntegrity = (entries) => ({
  manifest: entries.map((entry) => {
    const hash = createHash('sha256').update(readFileSync(join(directory, entry.url)));
    return { ...entry, integrity: `sha256-${hash.digest('base64')}` };
  }),
});

const { warnings } = await generateSW({
  globDirectory: directory,
  globPatterns: ['**/*'],
  // The default leaves out node_modules, where Expo puts the fonts and SQLite.
  globIgnores: ['metadata.json', '**/*.map', '**/node_modules/**/*.png'],
  maximumFileSizeToCacheInBytes: 4_000_000,
  manifestTransforms: [withIntegrity],
  swDest: join(directory, 'sw.js'),
  importScripts: ['sw-code-cache.js', 'sw-previous-build.js'],
  // For a file that is not of this build. Only sw-previous-build.js writes to this cache.
  runtimeCaching: [
    {
      urlPattern: HASHED_NAME,
      handler: 'CacheFirst',
      options: { cacheName: 'previous-build', plugins: [{ cacheWillUpdate: async () => null }] },
    },
  ],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/oauthredirect/],
  // An open page carries on with its own build. A launch or a new day gets the new one.
  skipWaiting: true,
  clientsClaim: true,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
