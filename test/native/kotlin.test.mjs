import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { moduleFiles, ROOT, run, scratchFolder } from './support/project.mjs';

const EXPO = path.join(ROOT, 'node_modules/expo-modules-core/android/src');
const EXPO_SOURCES = [
  ...['Promise.kt', 'modules', 'objects', 'functions', 'records', 'types/OptimizedRecord.kt'].map(
    (name) => path.join(EXPO, 'main/java/expo/modules/kotlin', name),
  ),
  path.join(EXPO, 'withoutCompose'),
];

const sources = Object.fromEntries(
  moduleFiles('.kt').map((file) => [path.basename(file), readFileSync(file, 'utf8')]),
);

/** Without Android's SDK, Expo's own files have many errors. Only those in `files` count. */
async function compileErrors(files) {
  const cwd = scratchFolder();
  const names = Object.keys(files);
  for (const name of names) writeFileSync(path.join(cwd, name), files[name]);

  const args = ['-nowarn', '-d', 'out', ...names, ...moduleFiles('.java'), ...EXPO_SOURCES];
  const { code, stderr } = await run('kotlinc', args, { cwd }).catch((failure) => failure);
  assert.notEqual(code, 'ENOENT', 'kotlinc is not on the PATH: see docs/building.md');
  assert.match(stderr, /unresolved reference 'android'/, 'the compiler did not check the code');
  return stderr.split('\n').filter((line) => names.some((name) => line.startsWith(`${name}:`)));
}

test("the module's Kotlin compiles against its Java and Expo's API", async () => {
  assert.deepEqual(await compileErrors(sources), []);
});

test('the check catches planted mistakes', async () => {
  const mistakes = [
    ['promise.resolve(', 'promise.resolved(', /unresolved reference 'resolved'/],
    ['OnDestroy', 'OnDestroyed', /unresolved reference 'OnDestroyed'/],
    ['id: Int', 'id: String', /actual type is '[\w.]*String', but '[\w.]*Int' was expected/],
  ];
  const name = 'PinnedNetworkModule.kt';
  const broken = mistakes.reduce(
    (code, [right, wrong]) => code.replace(right, wrong),
    sources[name],
  );
  const errors = await compileErrors({ ...sources, [name]: broken });
  for (const [, , expected] of mistakes) assert.match(errors.join('\n'), expected);
});
