import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import manifest from '@/package.json';
import listed from '@/src/components/settings/licences.json';

// An archive from `npm pack` has no lockfile, so there only our own choices have a fixed version.
const chosen = { ...manifest.dependencies, ...manifest.devDependencies };
const isPinned = ({ name, version }) => existsSync('.git') || chosen[name] === version;

test('the list is current (if not, run `npm run licences`)', () => {
  const printed = execFileSync(process.execPath, ['scripts/listLicences.mjs', '--print']);
  expect(listed.filter(isPinned)).toEqual(JSON.parse(printed).filter(isPinned));
});

test('it covers the console pages, the fonts and indirect imports, but not the tools', () => {
  const licences = Object.fromEntries(listed.map(({ name, licence }) => [name, licence]));
  expect(licences).toMatchObject({
    '@novnc/novnc': 'MPL-2.0',
    '@xterm/xterm': 'MIT',
    '@expo-google-fonts/inter': expect.stringContaining('OFL-1.1'),
    '@tanstack/query-core': 'MIT',
  });
  expect(licences).not.toHaveProperty('jest');
  expect(listed.filter(({ homePage }) => !homePage.startsWith('https://'))).toEqual([]);
});

test('every package comes with the text of its licence', () => {
  expect(listed.filter(({ texts }) => texts.join('').length < 300).map(({ name }) => name)).toEqual(
    [],
  );
  const textOf = (wanted) => listed.find(({ name }) => name === wanted).texts.join('\n');
  expect(textOf('@novnc/novnc')).toMatch(/Mozilla Public License Version 2\.0[^]+Exhibit B/);
  expect(textOf('@expo-google-fonts/inter')).toContain('SIL OPEN FONT LICENSE Version 1.1');
  expect(textOf('@react-native-firebase/app')).toContain('END OF TERMS AND CONDITIONS');
});
