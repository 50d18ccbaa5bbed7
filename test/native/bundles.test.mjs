import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { listenOnLoopback } from '../../dev/loopback.mjs';
import { expo, EXPO_CLI, expoEnvironment, ROOT, scratchFolder } from './support/project.mjs';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 9_000_000;
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

/** Gives each platform's `{ bytes, sources }`, the sources as paths from the project's root. */
async function exportBundles(variant) {
  const folder = scratchFolder();
  await expo(
    [
      ...['export', '--source-maps', '--output-dir', folder],
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    { variant },
  );
  const { fileMetadata } = readJson(path.join(folder, 'metadata.json'));
  return Object.fromEntries(
    PLATFORMS.map((platform) => {
      const bundle = path.join(folder, fileMetadata[platform].bundle);
      return [
        platform,
        { bytes: statSync(bundle).size, sources: readJson(`${bundle}.map`).sources },
      ];
    }),
  );
}

describe('the production bundle', () => {
  let bundles;
  before(async () => (bundles = await exportBundles('production')));

  for (const platform of PLATFORMS) {
    test(`for ${platform} has the real services, and nothing of dev/ or test/`, () => {
      const { sources } = bundles[platform];
      for (const file of [
        '/index.js',
        '/modules/pinned-network/index.js',
        '/src/device/crashReports.js',
      ]) {
        assert.ok(sources.includes(file), `${file} is missing`);
      }
      const strays = sources.filter((file) => /^\/(dev|test)\/|^\/src\/.*\.web\./.test(file));
      assert.deepEqual(strays, []);
    });

    const skip = !hasHermesCompiler && 'Hermes has no compiler for Linux on Arm';
    test(`for ${platform} is at most 9 MB of bytecode`, { skip }, (t) => {
      t.diagnostic(`${bundles[platform].bytes} bytes`);
      assert.ok(bundles[platform].bytes <= MAX_BYTECODE_BYTES);
    });
  }
});

async function startDevServer(t) {
  const { port, close } = await listenOnLoopback(net.createServer());
  close();
  const server = spawn(process.execPath, [EXPO_CLI, 'start', '--localhost', '--port', port], {
    cwd: ROOT,
    env: expoEnvironment('development'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  t.after(() => server.kill());

  const origin = `http://localhost:${port}`;
  while (!(await fetch(`${origin}/status`).catch(() => null))?.ok) {
    assert.equal(server.exitCode, null, 'the dev server has stopped');
    await pause(250, null, { signal: t.signal });
  }
  return origin;
}

describe('the development identity starts from dev/index.js', () => {
  test('when exported', async () => {
    const bundles = await exportBundles('development');
    for (const { sources } of Object.values(bundles)) {
      assert.ok(sources.includes('/dev/index.js'));
      assert.ok(sources.includes('/modules/pinned-network/index.js'));
      assert.ok(!sources.includes('/index.js'));
    }
  });

  test('when served', { timeout: 300_000 }, async (t) => {
    const origin = await startDevServer(t);
    for (const platform of PLATFORMS) {
      const headers = { 'expo-platform': platform, accept: 'application/expo+json' };
      const { launchAsset } = await (await fetch(origin, { headers })).json();
      // The dev client follows the manifest; a plain debug build asks for the second.
      const native = `${origin}/.expo/.virtual-metro-entry.bundle?platform=${platform}&dev=true`;
      for (const entry of [launchAsset.url, native]) {
        // Shallow gives the entry's own module without building the rest.
        const code = await (await fetch(`${entry}&shallow=true&modulesOnly=true`)).text();
        assert.match(code, /"dev\/index\.js"/);
      }
    }
  });
});
