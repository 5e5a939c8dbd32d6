// npm runs this before it packs the project, and so when it installs from a git URL.
import { existsSync, lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './project.mjs';
import { ensureBuilt } from './web-build.mjs';

/**
 * With `--global` and a git URL, npm links the package to its own temporary clone by mistake, and
 * then deletes the clone. A folder in the link's place lets it unpack where it meant to.
 */
function replaceLinkToClone() {
  const prefix = process.env.npm_config_global_prefix ?? '';
  const name = process.env.npm_package_name ?? '';
  const target = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
  const linked = existsSync(target) && lstatSync(target).isSymbolicLink();
  if (!linked || realpathSync(target) !== realpathSync(ROOT) || !ROOT.includes('git-clone')) return;
  unlinkSync(target);
  mkdirSync(target);
}

// Set in the install that npm starts inside its clone. This script runs again after that one.
if (!process.env._PACOTE_NO_PREPARE_) {
  ensureBuilt();
  replaceLinkToClone();
}
