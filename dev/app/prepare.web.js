import { saveSecret } from '@/src/device/secrets';
import { entries } from '@/src/device/secureStore.web';
import { useConnections } from '@/src/stores/connections';

const SEEDED_RUN = 'preview.seededRun';

/** Puts the demo's connections in the list, once per run, so that edits survive a reload. */
export function prepare() {
  const { run, connections: seeds } = window.quoratePreview;
  window.quoratePreview.secureStore = entries;
  const firstLoad = localStorage.getItem(SEEDED_RUN) !== run;
  localStorage.setItem(SEEDED_RUN, run);

  useConnections.save((saved) => {
    const own = saved.connections.filter(({ id }) => !id.startsWith('demo-'));
    const connections = firstLoad
      ? [...seeds.map(({ secret, ...connection }) => connection), ...own]
      : saved.connections;

    // The browser's secure store is only memory, so each load fills it again.
    for (const { id, host, port, authMethod, secret } of seeds) {
      const unchanged = connections.some(
        (each) => each.id === id && each.hasSecret && each.host === host && each.port === port,
      );
      if (unchanged) saveSecret(id, authMethod === 'token' ? 'tokenSecret' : 'password', secret);
    }
    return { connections };
  });
}
