import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.join(import.meta.dirname, '../../..');
export const MODULE = path.join(ROOT, 'modules/pinned-network');
export const EXPO_CLI = path.join(ROOT, 'node_modules/expo/bin/cli');

export const run = promisify(execFile);

export const moduleFiles = (ending) =>
  readdirSync(MODULE, { recursive: true })
    .filter((file) => file.endsWith(ending) && !file.startsWith(path.join('android', 'build', '/')))
    .map((file) => path.join(MODULE, file));

/** A folder that lasts as long as this process. */
export function scratchFolder() {
  const folder = realpathSync(mkdtempSync(path.join(tmpdir(), 'quorate-')));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const expoEnvironment = (variant) => ({
  ...process.env,
  APP_VARIANT: variant,
  FIREBASE_ANDROID_FILE: '',
  FIREBASE_IOS_FILE: '',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  CI: '1',
});

export const expo = (args, { variant, cwd = ROOT }) =>
  run(process.execPath, [EXPO_CLI, ...args], { cwd, env: expoEnvironment(variant) });
