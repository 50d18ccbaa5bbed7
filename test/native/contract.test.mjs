import { after, describe } from 'node:test';
import { createNodeNetwork } from '../../dev/network/nodeNetwork.mjs';
import { patienceTests } from './contract/patience.mjs';
import { requestTests } from './contract/requests.mjs';
import { socketTests } from './contract/sockets.mjs';
import { trustTests } from './contract/trust.mjs';
import { startJvmNetwork } from './support/jvmNetwork.mjs';
import { publicAuthority, startServer } from './support/servers.mjs';

const versions = {
  'the Node version': { network: createNodeNetwork({ trustedRoots: [publicAuthority.cert] }) },
  'the Android core': await startJvmNetwork(publicAuthority.cert),
};

for (const [name, { network, stop }] of Object.entries(versions)) {
  const serve = (t, options) => startServer(t, network, options);

  describe(name, { timeout: 240_000 }, () => {
    after(() => stop?.());
    describe('trust', () => trustTests(serve));
    describe('requests', () => requestTests(serve));
    describe('sockets', () => socketTests(serve));
    describe('patience', { concurrency: true }, () => patienceTests(serve));
  });
}
