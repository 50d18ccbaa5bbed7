import { readdirSync, readFileSync } from 'node:fs';
import i18next from 'i18next';
import '@/src/strings';

/** Every key, less the ending that marks a plural or a context. */
const keysOf = (group) =>
  Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [name.split('_')[0]] : keysOf(value).map((key) => `${name}.${key}`),
  );

test('every string that the source names is in the catalogue', () => {
  const keys = readdirSync('src', { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap((file) => [...readFileSync(`src/${file}`, 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g)])
    .map(([, key]) => key);
  const catalogue = keysOf(i18next.getResourceBundle('en', 'translation'));
  expect(keys.length).toBeGreaterThan(300);
  expect(keys.filter((key) => !catalogue.includes(key))).toEqual([]);
});
