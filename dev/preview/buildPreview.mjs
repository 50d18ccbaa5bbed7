import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT = path.join(import.meta.dirname, '../..');
const FOLDERS = ['src', 'webviews', 'assets', 'dev/app', 'dev/preview'];
const FILES = ['dev/index.js', 'package.json', 'app.config.js', 'metro.config.js'];

export const PREVIEW_DIR = path.join(ROOT, '.expo/preview');

function hashOfSources() {
  const inFolders = FOLDERS.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) =>
      path.join(folder, file),
    ),
  );
  const hash = createHash('sha256');
  for (const file of [...FILES, ...inFolders.sort()]) {
    const fullPath = path.join(ROOT, file);
    const generated = file.startsWith(path.join('webviews', 'built'));
    if (!generated && statSync(fullPath).isFile()) hash.update(file).update(readFileSync(fullPath));
  }
  return hash.digest('hex');
}

/** Bundles the development entry for the browser, unless the last bundle is still current. */
export async function buildPreview() {
  const stamp = path.join(PREVIEW_DIR, `${hashOfSources()}.stamp`);
  if (existsSync(stamp)) return;

  console.log('Building the preview. The first time takes about a minute.');
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', PREVIEW_DIR],
    {
      cwd: ROOT,
      env: {
        ...process.env,
        APP_VARIANT: 'development',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        CI: '1',
      },
    },
  );
  writeFileSync(stamp, '');
}
