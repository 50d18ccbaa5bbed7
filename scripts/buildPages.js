const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const PAGES = path.join(__dirname, '../webviews');
const BUILT = path.join(PAGES, 'built');
const NODE_SCRIPT = path.join(__dirname, '../src/console/terminal/resumableShell.sh');

// A page only draws and takes input, so it is denied the network altogether.
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; img-src data:";

function bundle(name) {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(PAGES, name, 'main.js')],
    outdir: BUILT,
    write: false,
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['safari16.4', 'chrome102'],
    loader: { '.ttf': 'dataurl' },
  });
  const output = (ending) => outputFiles.find((file) => file.path.endsWith(ending)).text;
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>${output('.css')}</style></head><body><script type="module">${output('.js')}</script></body></html>`;
}

/** Turns each folder of webviews/, and the script for nodes, into a string that the app can bundle. */
module.exports = function buildPages() {
  mkdirSync(BUILT, { recursive: true });
  for (const name of readdirSync(PAGES).filter((folder) => !/^(built|shared|\..*)$/.test(folder))) {
    writeFileSync(path.join(BUILT, `${name}.json`), JSON.stringify(bundle(name)));
  }
  // It crosses the network at every resume, so it goes without comments and indentation.
  const script = readFileSync(NODE_SCRIPT, 'utf8')
    .replaceAll('\r', '')
    .replace(/^\s*(#.*\n)?/gm, '');
  writeFileSync(path.join(BUILT, 'resumableShell.json'), JSON.stringify(script));
};
