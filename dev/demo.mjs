import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import open from 'open';
import { stageProblems } from './cluster/problems.mjs';
import { PROXY_PREFIX, startCluster } from './cluster/startCluster.mjs';
import { demoConnection } from './demoConnections.mjs';
import { buildPreview } from './preview/buildPreview.mjs';
import { startPreview } from './preview/startPreview.mjs';

const USAGE =
  'Usage: npm run demo -- [--empty] [--no-open] [--screen-lock] [--port N] [--pve 4…9] [--nodes N] [--guests N] [--problems all|none|NAME,…]';
const USUAL_PORT = 8090;
const RANGES = { port: [0, 65535], pve: [4, 9], nodes: [1, 200], guests: [0, 20_000] };

function readFlags() {
  const numeric = Object.keys(RANGES).map((name) => [name, { type: 'string' }]);
  const { values } = parseArgs({
    options: {
      help: { type: 'boolean' },
      empty: { type: 'boolean' },
      problems: { type: 'string' },
      'no-open': { type: 'boolean' },
      'screen-lock': { type: 'boolean' },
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

const loginsOn = ({ pve }) => ['root', 'totp', 'auditor', ...(pve >= 6 ? ['token'] : [])];

function printLogins({ port, proxyPort, fingerprint, world, logins }) {
  const { totp, recoveryKeys } = logins.totp;
  const recovery = world.pve >= 7 ? `, recovery key ${recoveryKeys[0]}` : '';
  const notes = {
    root: 'administrator',
    totp: `TOTP secret ${totp.secret.base32}${recovery}`,
    auditor: 'read-only',
    token: 'API token',
  };
  const lines = loginsOn(world).map((name) => {
    const { id, password, secret } = logins[name];
    return `  ${id.padEnd(16)}${password ?? secret}  (${notes[name]})`;
  });
  console.log(`
Demo cluster  Proxmox VE ${world.release.version} at https://127.0.0.1:${port}
By proxy      https://127.0.0.1:${proxyPort}${PROXY_PREFIX}
Certificate   ${fingerprint}

Logins, new for this run
${lines.join('\n')}

A node's terminal is a real shell on this computer; a resumable one needs dtach.
At a "login:" prompt, answer root and the password of ${logins.root.id}.
Press Enter for the current TOTP code, Ctrl+C to stop.`);
}

async function main() {
  const {
    help,
    empty,
    'no-open': stayClosed,
    'screen-lock': lock,
    port,
    problems,
    ...size
  } = readFlags();
  if (help) {
    console.log(USAGE);
    return;
  }
  const cluster = await startCluster(size);
  process.on('exit', cluster.close);
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => process.exit()));
  if (problems !== undefined) stageProblems(cluster.world, problems);
  await buildPreview();

  const connections = empty
    ? []
    : loginsOn(cluster.world).map((login) => demoConnection(cluster, login));
  // Unlike a test, the demo's user may add a real cluster.
  const served = { connections, mayDial: () => true };
  const preview = await startPreview({ ...served, port: port ?? USUAL_PORT }).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    if (port !== undefined) throw new Error(`Port ${port} is in use. Choose another with --port.`);
    return startPreview(served);
  });
  const url = lock ? `${preview.url}?screen-lock` : preview.url;

  console.log(`Open ${url} and ${empty ? 'add the demo cluster' : 'tap "Home lab"'}.`);
  printLogins(cluster);
  if (process.stdin.isTTY)
    createInterface(process.stdin).on('line', () =>
      console.log(cluster.logins.totp.totp.generate()),
    );
  if (!stayClosed)
    await open(url).catch(() => console.log('No browser could be opened. Use the address above.'));
}

main().catch((error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(1);
});
