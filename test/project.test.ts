import { existsSync, readdirSync, readFileSync } from 'node:fs';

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
