import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

test('a busy port is a clear error, and never another port', async () => {
  const squatter = createServer().listen(4217, '127.0.0.1');
  // If a planner in use has the port already, it is just as busy.
  await once(squatter, 'listening').catch(() => {});
  const serving = promisify(execFile)(process.execPath, ['scripts/serve.mjs'], { timeout: 20_000 });
  await expect(serving).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching('Port 4217 is in use'),
  });
  squatter.close();
});
