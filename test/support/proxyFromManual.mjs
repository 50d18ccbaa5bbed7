import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAuthority } from '../../dev/certificates.mjs';
import { listenOnLoopback } from '../../dev/loopback.mjs';

const env = { ...process.env, PATH: `${process.env.PATH}${path.delimiter}/usr/sbin` };

export const hasNginx = () => !spawnSync('nginx', ['-v'], { env }).error;

/** A real nginx on loopback in front of a demo cluster, set up with the manual's own example. */
export async function startProxyFromManual(cluster, { basicAuth } = {}) {
  const [, example] = /```nginx\n([^`]+)```/.exec(await readFile('docs/connecting.md', 'utf8'));
  const { key, cert, fingerprint } = await (await createAuthority()).issue();
  const folder = await mkdtemp(path.join(tmpdir(), 'quorate-nginx-'));
  const { port, close: freePort } = await listenOnLoopback(createServer());
  freePort();

  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];
  await writeFile(path.join(folder, 'server.pem'), `${key}\n${cert}`);
  await writeFile(path.join(folder, 'users'), basicAuth?.replace(':', ':{PLAIN}') ?? '');
  await writeFile(
    path.join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; error_log stderr; events {}
    http {
      access_log off;
      ${temporaryPaths.map((name) => `${name}_temp_path ${name};`).join(' ')}
      server {
        listen 127.0.0.1:${port} ssl;
        ssl_certificate server.pem; ssl_certificate_key server.pem;
        auth_basic ${basicAuth ? 'gateway' : 'off'}; auth_basic_user_file users;
        ${example.replace(/(?<=proxy_pass https:\/\/)[^/]+/, `127.0.0.1:${cluster.port}`)}
      }
    }`,
  );

  const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf'], { env, stdio: 'inherit' });
  const exited = once(nginx, 'exit');
  // The file is written once the port is bound.
  while (!existsSync(path.join(folder, 'nginx.pid'))) {
    if (nginx.exitCode !== null) throw new Error('nginx did not start');
    await sleep(25);
  }

  async function close() {
    nginx.kill();
    await exited;
    await rm(folder, { recursive: true });
  }
  return { port, fingerprint, close };
}
