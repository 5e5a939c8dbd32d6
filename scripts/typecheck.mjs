// tsc checks callers against `x.ts` alone. This also has it check that `x.web.ts` and `x.ios.ts`
// can stand in for that file: the same exports, with types that suit the same callers.
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { appFiles } from './app-files.js';
import { ROOT, run } from './project.mjs';

const TWIN = /\.(?:web|ios|android)(\.tsx?)$/;
const FOLDER = join(ROOT, '.cache/types');

// In a browser a view is an element, so a twin may take an element where its callers pass a view.
const TAKING_VIEWS = `type TakingViews<Module> = { [Name in keyof Module]: TakingView<Module[Name]> };
type TakingView<Export> = Export extends (first: infer First, ...rest: infer Rest) => infer Result
  ? NonNullable<First> extends Element | { current: Element | null }
    ? (view: unknown, ...rest: Rest) => Result
    : Export
  : Export;
`;

const typeOf = (/** @type {string} */ file) =>
  `typeof import('@/${relative(ROOT, file)
    .replaceAll(sep, '/')
    .replace(/\.tsx?$/, '')}')`;

const checks = appFiles().flatMap((twin) => {
  const sibling = twin.replace(TWIN, '$1');
  if (sibling === twin || !existsSync(sibling)) return [];
  return `({}) as TakingViews<${typeOf(twin)}> satisfies ${typeOf(sibling)};\n`;
});

mkdirSync(FOLDER, { recursive: true });
writeFileSync(join(FOLDER, 'twins.ts'), TAKING_VIEWS + checks.join(''));
writeFileSync(
  join(FOLDER, 'tsconfig.json'),
  JSON.stringify({
    extends: '../../tsconfig.json',
    compilerOptions: { incremental: true },
    files: ['twins.ts'],
  }),
);
run(process.execPath, ['node_modules/typescript/bin/tsc', '--project', FOLDER]);
