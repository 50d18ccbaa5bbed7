import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import open from 'open';
import { PROXY_PREFIX, startCluster } from './cluster/startCluster.mjs';
import { demoConnection } from './demoConnections.mjs';
import { buildPreview } from './preview/buildPreview.mjs';
import { startPreview } from './preview/startPreview.mjs';

const USAGE =
  'npm run demo -- [--empty] [--no-open] [--port N] [--pve 4…9] [--nodes N] [--guests N]';
const USUAL_PORT = 8090;
const RANGES = { port: [0, 65535], pve: [4, 9], nodes: [1, 200], guests: [0, 20_000] };

function readFlags() {
  const numeric = Object.keys(RANGES).map((name) => [name, { type: 'string' }]);
  const { values } = parseArgs({
    options: {
      empty: { type: 'boolean' },
      'no-open': { type: 'boolean' },
      ...Object.fromEntries(numeric),
    },
  });
  for (const [name, [least, most]] of Object.entries(RANGES)) {
    if (values[name] === undefined) continue;
    values[name] = Number(values[name]);
    if (!Number.isInteger(values[name]) || values[name] < least || values[name] > most) {
      throw new Error(`--${name} takes a whole number from ${least} to ${most}.`);
    }
  }
  return values;
}

function printLogins({
  port,
  proxyPort,
  fingerprint,
  world,
  logins: { root, totp, auditor, token },
}) {
  console.log(`
Demo cluster  Proxmox VE ${world.release.version} at https://localhost:${port}
By proxy      https://localhost:${proxyPort}${PROXY_PREFIX}
Certificate   ${fingerprint}

Logins, new for this run
  ${root.id}        ${root.password}
  ${auditor.id}     ${auditor.password}  (read-only)
  ${totp.id}      ${totp.password}  (TOTP secret ${totp.totp.secret.base32}, recovery key ${totp.recoveryKeys[0]})
  ${token.id}  ${token.secret}  (API token)

A node's terminal is a real shell on this computer.
Press Enter for the current TOTP code, Ctrl+C to stop.`);
}

async function main() {
  const { empty, 'no-open': stayClosed, port, ...size } = readFlags();
  await buildPreview();
  const cluster = await startCluster(size);
  process.on('exit', cluster.close);
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => process.exit()));

  const connections = empty
    ? []
    : ['root', 'totp', 'auditor', 'token'].map((login) => demoConnection(cluster, login));
  const { url } = await startPreview({ port: port ?? USUAL_PORT, connections }).catch((error) => {
    if (port !== undefined) throw error;
    return startPreview({ connections });
  });

  console.log(`Open ${url}`);
  printLogins(cluster);
  if (process.stdin.isTTY)
    createInterface(process.stdin).on('line', () =>
      console.log(cluster.logins.totp.totp.generate()),
    );
  if (!stayClosed)
    await open(url).catch(() => console.log('No browser could be opened. Use the address above.'));
}

main().catch((error) => {
  console.error(`${error.message}\nUsage: ${USAGE}`);
  process.exit(1);
});
