import { readdirSync, readFileSync } from 'node:fs';
import i18next from 'i18next';
import '@/src/strings';

const keysOf = (group) =>
  Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [name] : keysOf(value).map((key) => `${name}.${key}`),
  );

/** A key without the ending that marks a plural or a context. */
const baseOf = (key) => key.replace(/_[^.]*$/, '');

const catalogue = keysOf(i18next.getResourceBundle('en', 'translation'));

const named = readdirSync('src', { recursive: true })
  .filter((file) => /\.jsx?$/.test(file))
  .flatMap((file) => [...readFileSync(`src/${file}`, 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g)])
  .map(([, key]) => key);

test('every string that the source names is in the catalogue', () => {
  const bases = catalogue.map(baseOf);
  expect(named.length).toBeGreaterThan(300);
  expect(named.filter((key) => !bases.includes(key))).toEqual([]);
});

// No search finds who uses these. After adding or removing one on purpose, run `npx jest strings -u`.
test('no string whose key is computed has gone missing', () => {
  const groups = {};
  for (const key of catalogue.filter((each) => !named.includes(baseOf(each)))) {
    const [, group, rest] = /^([^.]+(?:\.[^.]+)?)\.(.+)$/.exec(key);
    groups[group] = [groups[group], rest].filter(Boolean).join(' ');
  }
  expect(groups).toMatchSnapshot();
});
