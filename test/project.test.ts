import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

const { appFiles } = require('@/scripts/app-files');

test('each web twin has its sibling’s extension, or Metro would take the sibling', () => {
  const twins = ['components', 'device', 'ui'].flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((name) => name.includes('.web.'))
      .map((name) => `${folder}/${name}`),
  );
  expect(twins.length).toBeGreaterThan(0);
  const withOtherExtension = (path) =>
    path.replace(/\.web\.ts(x?)$/, (_, jsx) => (jsx ? '.ts' : '.tsx'));
  expect(twins.map(withOtherExtension).filter(existsSync)).toEqual([]);
});

test('the lockfile names no registry', () => {
  expect(readFileSync('package-lock.json', 'utf8')).not.toContain('"resolved"');
});

test('no files import each other, even for types', () => {
  const sources = appFiles()
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => relative('.', file));
  // A file and its twins count as one module.
  const moduleOf = (path) => path.replace(/([\\/]index)?(\.(web|ios|android))?(\.tsx?)?$/, '');
  const imports = new Map(sources.map((file) => [moduleOf(file), new Set()]));
  for (const file of sources) {
    for (const [, path] of readFileSync(file, 'utf8').matchAll(
      /(?:from|import) '((?:@\/|\.).*)'/g,
    )) {
      const target = moduleOf(path[0] === '@' ? join(path.slice(2)) : join(dirname(file), path));
      if (target !== moduleOf(file)) imports.get(moduleOf(file)).add(target);
    }
  }

  const cycles = [];
  const seen = new Set();
  function visit(name, trail) {
    if (trail.includes(name)) cycles.push([...trail.slice(trail.indexOf(name)), name].join(' → '));
    if (seen.has(name)) return;
    seen.add(name);
    for (const next of imports.get(name) ?? []) visit(next, [...trail, name]);
  }
  for (const name of imports.keys()) visit(name, []);
  expect(imports.get(join('app/App'))).toContain(join('components/root/Root'));
  expect(cycles).toEqual([]);
});
