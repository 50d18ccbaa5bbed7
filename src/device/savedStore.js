import pLimit from 'p-limit';
import { create } from 'zustand';
import { storedRecord } from './storedRecord';

/**
 * A zustand store whose whole state lives in AsyncStorage.
 *
 * `save(change)` takes what `setState` takes. The state changes only once the write has succeeded,
 * so the screen never shows as saved what a restart would lose.
 */
export function createSavedStore(definition) {
  const { name, initial } = definition;
  const record = storedRecord(definition);
  const store = create(() => initial);
  let loaded = false;
  const inTurn = pLimit(1);

  async function load() {
    loaded = false;
    const { data, keptAside, newer } = await record.load();
    store.setState(data, true);
    loaded = !newer;
    return { name, keptAside, newer };
  }

  return Object.assign(store, {
    load: () => inTurn(load),

    acknowledge: () => inTurn(record.acknowledge),

    save: (change) =>
      inTurn(async () => {
        // What could not be read at launch must not be overwritten unseen.
        if (!loaded && (await load()).newer)
          throw Object.assign(new Error('Saved by a newer release'), { savedByNewer: true });
        const state = store.getState();
        const next = { ...state, ...(typeof change === 'function' ? change(state) : change) };
        await record.save(next);
        store.setState(next, true);
      }),

    erase: () =>
      inTurn(async () => {
        await record.erase();
        store.setState(initial, true);
      }),
  });
}
