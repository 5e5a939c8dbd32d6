import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

const execute = promisify(execFile);

/** Takes the command's port, or resolves to null if a planner that is in use has it. */
function takePort() {
  const squatter = createServer().listen(4217, '127.0.0.1');
  return once(squatter, 'listening').then(
    () => squatter,
    () => null,
  );
}

// One at a time, since the command has one port.
test.describe.configure({ mode: 'default' });

test('a busy port is a clear error, and never another port', async () => {
  const squatter = await takePort();
  const serving = execute(process.execPath, ['scripts/serve.mjs'], { timeout: 20_000 });
  await expect(serving).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching('Port 4217 is in use'),
  });
  squatter?.close();
});

test('the tarball installs with no registry, and its command serves the planner', async ({
  page,
}, testInfo) => {
  const prefix = testInfo.outputPath('prefix');
  mkdirSync(prefix);
  const packed = await execute('npm', ['pack', '--ignore-scripts', '--pack-destination', prefix]);
  const tarball = join(prefix, packed.stdout.trim().split('\n').at(-1));
  await execute('npm', ['install', '--global', '--offline', '--prefix', prefix, tarball]);

  const free = await takePort();
  test.skip(!free, 'A planner that is in use has the port.');
  await once(free.close(), 'close');
  const command = spawn(join(prefix, 'bin/mindful-daily-planner'), { cwd: prefix });
  try {
    const [said] = await Promise.race([once(command.stdout, 'data'), once(command.stderr, 'data')]);
    expect(String(said)).toContain('is at http://localhost:4217');
    await page.goto('http://localhost:4217');
    await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible();
  } finally {
    command.kill();
  }
});

test('an impossible range gets an error, and no odd request stops the server', async ({
  request,
}) => {
  const statusOf = async (path, range) =>
    (await request.get(path, { headers: range ? { range } : {} })).status();
  expect(await statusOf('/', 'bytes=100-50')).toBe(416);
  for (const range of ['bytes=100-50,0-1', 'bytes=-5', 'bytes=a-b', 'bytes=99999999-', 'x']) {
    expect(await statusOf('/', range)).toBe(200);
  }
  for (const path of ['/%00.js', '/%E0%A4%A.js']) await statusOf(path);
  expect(await statusOf('/')).toBe(200);
});

test('a failed `npm run android` leaves package.json as it was', async ({}, testInfo) => {
  const project = testInfo.outputPath('project');
  cpSync('scripts', join(project, 'scripts'), { recursive: true });
  const manifest = join(project, 'package.json');
  writeFileSync(manifest, '{}');
  // A prebuild that fails after it has edited the file.
  mkdirSync(join(project, 'node_modules/expo/bin'), { recursive: true });
  writeFileSync(
    join(project, 'node_modules/expo/bin/cli'),
    "require('fs').writeFileSync('package.json', '[]'); process.exit(7);",
  );
  const failing = execute(process.execPath, [join(project, 'scripts/device.mjs'), 'android']);
  await expect(failing).rejects.toMatchObject({ code: 7 });
  expect(readFileSync(manifest, 'utf8')).toBe('{}');
});
