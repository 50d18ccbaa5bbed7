import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { setFlagsFromString } from 'node:v8';
import Parser from 'web-tree-sitter';
import { moduleFiles } from './support/project.mjs';

// Optimising the Swift grammar takes V8 minutes and gigabytes.
setFlagsFromString('--liftoff-only');
await Parser.init();

const { resolve } = createRequire(import.meta.url);
const grammars = {
  '.swift': resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm'),
  '.kt': resolve('tree-sitter-wasms/out/tree-sitter-kotlin.wasm'),
};

function faultyLines(node) {
  if (!node.hasError) return [];
  const deeper = node.children.flatMap(faultyLines);
  return deeper.length > 0 ? deeper : [node.startPosition.row + 1];
}

// This finds broken syntax only. A wrong name or type needs the phone's own compiler.
for (const [ending, grammar] of Object.entries(grammars)) {
  test(`every ${ending} file parses`, async () => {
    const parser = new Parser();
    parser.setLanguage(await Parser.Language.load(grammar));
    const faultsIn = (code) => faultyLines(parser.parse(code).rootNode);

    assert.notDeepEqual(moduleFiles(ending), []);
    for (const file of moduleFiles(ending)) {
      const code = readFileSync(file, 'utf8');
      assert.deepEqual(
        faultsIn(code).map((line) => `${path.basename(file)}:${line}`),
        [],
      );
      assert.notDeepEqual(faultsIn(code.replace(/}\s*$/, '')), [], 'a lost brace went unseen');
    }
  });
}
