import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { CONTENT_SECURITY_POLICY } from './content-security-policy.mjs';

/** A file whose name changes whenever its content does. */
export const HASHED_NAME = /[.-][0-9a-f]{32}\.\w+$/;

/**
 * @param {string} directory
 * @returns {import('node:http').RequestListener}
 */
function answerFrom(directory) {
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
      const hashed = HASHED_NAME.test(path);
      response.setHeader('Cache-Control', hashed ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
  return (request, response) => {
    const [, first, last] = /^bytes=(\d+)-(\d+)$/.exec(request.headers.range ?? '') ?? [];
    if (Number(first) > Number(last)) return void response.writeHead(416).end();
    // Other ranges get the whole file, as HTTP allows, since sirv throws on the odd ones.
    delete request.headers.range;
    try {
      files(request, response);
    } catch {
      response.statusCode = 500;
      response.end();
    }
  };
}

/**
 * Serves a browser build on this machine alone.
 * @param {string} directory
 * @param {number} port 0 for any that is free
 * @returns {Promise<{ port: number, stop(): void }>}
 */
export async function serve(directory, port) {
  const answer = answerFrom(directory);
  const [v4, v6] = [createServer(answer), createServer(answer)];
  await once(v4.listen(port, '127.0.0.1'), 'listening');
  const address = /** @type {import('node:net').AddressInfo} */ (v4.address());
  // "localhost" may mean either address, so another program must not have the other one.
  await once(v6.listen(address.port, '::1'), 'listening').catch((error) => {
    if (error.code === 'EADDRINUSE') throw error;
  });
  return {
    port: address.port,
    stop: () => [v4, v6].forEach((server) => server.close().closeAllConnections()),
  };
}
