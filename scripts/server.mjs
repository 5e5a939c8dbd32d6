import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { CONTENT_SECURITY_POLICY } from './content-security-policy.mjs';

/**
 * Serves a browser build on this machine alone.
 * @param {string} directory
 * @param {number} port
 * @returns {Promise<void>}
 */
export async function serve(directory, port) {
  const files = sirv(directory, {
    single: true,
    // Looks files up on each request, so that a rebuild needs no restart.
    dev: true,
    etag: true,
    setHeaders(response, path) {
      // SQLite's worker takes its policy from its own response, not from the page.
      response.setHeader(
        'Content-Security-Policy',
        `${CONTENT_SECURITY_POLICY}; frame-ancestors 'none'`,
      );
      response.setHeader('X-Content-Type-Options', 'nosniff');
      const hashed = /[.-][0-9a-f]{32}\.\w+$/.test(path);
      response.setHeader('Cache-Control', hashed ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
  /** @param {string} host */
  const listen = (host) => once(createServer(files).listen(port, host), 'listening');
  await listen('127.0.0.1');
  // "localhost" may mean either address, so another program must not have the other one.
  await listen('::1').catch((error) => {
    if (error.code === 'EADDRINUSE') throw error;
  });
}
