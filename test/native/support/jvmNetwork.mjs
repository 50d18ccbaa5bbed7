import { spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';
import { MODULE, moduleFiles, ROOT, run, scratchFolder } from './project.mjs';

const OKHTTP =
  process.env.OKHTTP_CLASSPATH ?? '/usr/share/java/okhttp.jar:/usr/share/java/okio.jar';
const STORE_PASSWORD = 'changeit';

/** Java 8's library is about what the oldest supported Android has. */
const compile = (folder) =>
  run('javac', [
    ...['--release', '8', '-cp', OKHTTP, '-d', folder],
    ...moduleFiles('.java'),
    path.join(import.meta.dirname, 'Host.java'),
  ]);

function writeTrustStore(folder, certificate) {
  writeFileSync(path.join(folder, 'root.pem'), certificate);
  const store = ['-keystore', 'roots.p12', '-storepass', STORE_PASSWORD];
  return run('keytool', ['-importcert', '-noprompt', '-file', 'root.pem', ...store], {
    cwd: folder,
  });
}

async function loadWrapper(folder) {
  const outfile = path.join(folder, 'networkOver.mjs');
  await build({
    entryPoints: [path.join(MODULE, 'networkOver.js')],
    tsconfig: path.join(ROOT, 'jsconfig.json'),
    bundle: true,
    format: 'esm',
    outfile,
  });
  return import(pathToFileURL(outfile));
}

function nativeFunctions(jvm) {
  const waiting = [];
  createInterface(jvm.stdout).on('line', (line) => {
    const [serial, answer] = JSON.parse(line);
    if (!waiting[serial]) throw new Error('A call was answered twice, which Expo refuses');
    waiting[serial](answer);
    waiting[serial] = null;
  });

  const call = (name, id, { headers, ...options } = {}) =>
    new Promise((resolve) => {
      const serial = waiting.push(resolve) - 1;
      const fields = { ...options, name, id, serial, headers: new URLSearchParams(headers) };
      const present = Object.entries(fields).filter(([, value]) => value !== null);
      jvm.stdin.write(`${new URLSearchParams(present)}\n`);
    });

  return {
    request: (id, options) => call('request', id, options),
    received: (id) => call('received', id),
    open: (id, options) => call('open', id, options),
    send: (id, base64) => call('send', id, { base64 }),
    read: (id) => call('read', id),
    cancel: (id) => call('cancel', id),
  };
}

/** The module's JavaScript over its Android core, on a JVM that trusts only `trustedRoot`. */
export async function startJvmNetwork(trustedRoot) {
  const folder = scratchFolder();
  const [{ networkOver }] = await Promise.all([
    loadWrapper(folder),
    compile(folder),
    writeTrustStore(folder, trustedRoot),
  ]);
  const jvm = spawn(
    'java',
    [
      // Less than the flood that the suite sends.
      '-Xmx48m',
      `-Djavax.net.ssl.trustStore=${path.join(folder, 'roots.p12')}`,
      `-Djavax.net.ssl.trustStorePassword=${STORE_PASSWORD}`,
      // The suite's servers listen on one of localhost's addresses. This makes it the second.
      '-Djava.net.preferIPv6Addresses=true',
      `-Djdk.net.hosts.file=${path.join(import.meta.dirname, 'hosts')}`,
      ...['-cp', [folder, OKHTTP].join(path.delimiter), 'Host'],
    ],
    { stdio: ['pipe', 'pipe', 'inherit'] },
  );
  return { network: networkOver(nativeFunctions(jvm)), stop: () => jvm.stdin.end() };
}
