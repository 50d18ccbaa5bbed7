// Writes the list and the texts behind Settings › Open-source licences. --print only prints them.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';

const ROOT = path.join(import.meta.dirname, '..');
const OUTPUT = 'src/components/settings/licences.json';

const LICENCE_FILE = /^(licen[cs]e|copying|notice)/i;
// Licence files that are not at the top of their package.
const MORE_FILES = {
  '@novnc/novnc': ['docs/LICENSE.MPL-2.0', 'core/crypto/des.js', 'vendor/pako/LICENSE'],
};
// These are Meta's, under the same MIT licence as React Native, and ship without a copy of it.
const SHARES_REACT_NATIVES_LICENCE = /^(@react-native\/.*|metro-runtime|react-devtools-core)$/;
// React Native Firebase only refers to this licence, which asks that users get a full copy.
const FULL_TEXTS = { 'Apache-2.0': ['node_modules/long/LICENSE'] };

const COMMENT_OR_TYPE = /^\s*(\/\/|\/?\*).*|^(import|export) type(of)? [^;]*;/gm;
const REFERENCE = /(?:\bfrom|\bimport\(?|\brequire\(|\burl\()\s*['"]([@\w.][^'"\s]*)['"]/g;

const inRoot = (...parts) => path.join(ROOT, ...parts);
const manifestIn = (folder) => JSON.parse(readFileSync(inRoot(folder, 'package.json')));

// esbuild cannot parse React Native's Flow, so it is given only what each file refers to.
const referencesOnly = {
  name: 'references-only',
  setup: (bundler) =>
    bundler.onLoad({ filter: /./, namespace: 'file' }, (file) => {
      const source = /\.([cm]?[jt]sx?|css)$/.test(file.path) ? readFileSync(file.path, 'utf8') : '';
      const references = [...source.replace(COMMENT_OR_TYPE, '').matchAll(REFERENCE)];
      const lines = references.map(([, name]) => `try { require('${name}') } catch {}`);
      return { contents: lines.join('\n') };
    }),
};

/** The folders of the packages that the app and its console pages import on a platform. */
async function importedOn(platform) {
  const pages = readdirSync(inRoot('webviews')).map((page) => inRoot('webviews', page, 'main.js'));
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: [inRoot('index.js'), ...pages.filter(existsSync)],
    outdir: 'unwritten',
    write: false,
    bundle: true,
    metafile: true,
    logLevel: 'error',
    plugins: [referencesOnly],
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    resolveExtensions: [`.${platform}`, '.native', ''].flatMap((variant) =>
      ['.ts', '.tsx', '.js', '.jsx'].map((ending) => variant + ending),
    ),
  });
  return Object.keys(metafile.inputs).flatMap(
    (file) => /^(?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file) ?? [],
  );
}

/** Native code is linked into the app whether or not any JavaScript imports it. */
const linked = ['.', 'node_modules/expo']
  .flatMap((folder) => Object.keys(manifestIn(folder).dependencies))
  .map((name) => `node_modules/${name}`)
  .filter((folder) => ['android', 'ios'].some((side) => existsSync(inRoot(folder, side))));

function homePageOf({ name, homepage, repository }) {
  const address = homepage ?? repository?.url ?? repository ?? '';
  if (/^https:/.test(address)) return address.replace(/(\.git|#readme)$/, '');
  const onGitHub = /(?:^|github(?:\.com)?[:/])([\w-]+\/[\w.-]+?)(?:\.git)?$/.exec(address)?.[1];
  return onGitHub ? `https://github.com/${onGitHub}` : `https://www.npmjs.com/package/${name}`;
}

/** Joins the lines of each paragraph, so that it wraps to the width of a phone. */
const unwrap = (text) =>
  text
    .replace(/^[ \t/]*\*+|\*+[ \t]*$/gm, '')
    .replace(/^[ \t]*[-=*]{3,}\s*?$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');

/** A source file has its licence in its first comment. */
function readLicence(file) {
  const text = readFileSync(inRoot(file), 'utf8');
  return unwrap(file.endsWith('.js') ? text.split('*/')[0] : text);
}

function licenceFilesOf(name, folder) {
  const home = SHARES_REACT_NATIVES_LICENCE.test(name) ? 'node_modules/react-native' : folder;
  const files = readdirSync(inRoot(home)).filter((file) => LICENCE_FILE.test(file));
  return [...files.sort(), ...(MORE_FILES[name] ?? [])].map((file) => `${home}/${file}`);
}

function describe(folder) {
  const manifest = manifestIn(folder);
  const { name, version, license } = manifest;
  if (typeof license !== 'string') throw new Error(`${name} names no licence`);
  const texts = [...licenceFilesOf(name, folder), ...(FULL_TEXTS[license] ?? [])].map(readLicence);
  return { name, version, licence: license, homePage: homePageOf(manifest), texts };
}

const folders = new Set([
  ...linked,
  ...(await importedOn('android')),
  ...(await importedOn('ios')),
]);
const packages = new Map(
  [...folders].map(describe).map((each) => [`${each.name} ${each.version}`, each]),
);
const list = [...packages.keys()].sort().map((key) => packages.get(key));
const text = `${JSON.stringify(list, null, 2)}\n`;

if (process.argv.includes('--print')) process.stdout.write(text);
else writeFileSync(inRoot(OUTPUT), text);
