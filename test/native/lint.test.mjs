import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { ROOT } from './support/project.mjs';

const REFUSED = [
  'list.toSorted()',
  'list?.toSorted(byName)',
  'Object.groupBy(list, kindOf)',
  'Map.groupBy(list, kindOf)',
  'byId.values().map(nameOf)',
  'byId?.keys().toArray()',
  'text.matchAll(/a/g).find(isLast)',
  'Iterator.from(list)',
  '/[\\p{L}--a]/v.test(text)',
  "new RegExp(text, 'gv')",
  'signal?.throwIfAborted()',
];

const ALLOWED = [
  '[...list].sort()',
  '[...byId.values()].map(nameOf)',
  'Object.values(byId).map(nameOf)',
  'byId.keys().next()',
  '/v/gu.test(text)',
];

const eslint = new ESLint({ cwd: ROOT });

async function isRefused(filePath, code) {
  const [{ messages }] = await eslint.lintText(`export const use = () => ${code};`, { filePath });
  // While Expo's config parses ES2022, the parser refuses the v flag before any rule sees it.
  return messages.some(({ message }) => /^Phones lack|regular expression flag/.test(message));
}

for (const file of ['src/domain/any.js', 'modules/pinned-network/any.js', 'webviews/vnc/any.js']) {
  test(`ESLint refuses what phones lack in ${file}`, async () => {
    for (const code of REFUSED) assert.ok(await isRefused(file, code), `${code} passed`);
    for (const code of ALLOWED) assert.ok(!(await isRefused(file, code)), `${code} was refused`);
  });
}
