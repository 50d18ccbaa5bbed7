import { cpSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expo, expoEnvironment, ROOT, run, scratchFolder } from './project.mjs';

const INPUTS = [
  'app.config.js',
  'assets',
  'firebase.json',
  'index.js',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
];
const AUTOLINKING = path.join(ROOT, 'node_modules/expo/bin/autolinking');

/** Generates both native projects in a scratch copy that also holds `extraFiles`. */
export async function prebuild(variant, extraFiles = {}) {
  const cwd = scratchFolder();
  for (const name of INPUTS)
    cpSync(path.join(ROOT, name), path.join(cwd, name), { recursive: true });
  for (const [name, text] of Object.entries(extraFiles)) writeFileSync(path.join(cwd, name), text);
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(cwd, 'node_modules'), 'junction');
  await expo(['prebuild', '--no-install'], { variant, cwd });

  const read = (file) => readFileSync(path.join(cwd, file), 'utf8');
  const xcodeProject = readdirSync(path.join(cwd, 'ios')).find((name) =>
    name.endsWith('.xcodeproj'),
  );
  const iosApp = `ios/${path.parse(xcodeProject).name}`;
  return {
    read,
    iosApp,
    manifest: read('android/app/src/main/AndroidManifest.xml'),
    infoPlist: read(`${iosApp}/Info.plist`).replace(/>\s+</g, '><'),
    async autolinking(command, platform) {
      const args = [AUTOLINKING, command, '--platform', platform, '--json'];
      const { stdout } = await run(process.execPath, args, { cwd, env: expoEnvironment(variant) });
      return JSON.parse(stdout);
    },
  };
}
