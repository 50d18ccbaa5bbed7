import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { failsWholeNode, isConnectionLost } from '@/src/proxmox/errors';

/** The failures that the parts of one screen have to tell, as `{ place, kind }`. */
export const createScreenFailures = () => createStore(() => ({ failures: [] }));

export const ScreenFailures = createContext(null);

let lastPlace = 0;
const nextPlace = () => (lastPlace += 1);

/**
 * When a node is down, every part of its screen fails in the same way. True if a part higher up
 * already shows that error.
 */
export function useIsToldAbove(error) {
  const [place] = useState(nextPlace);
  const [alone] = useState(createScreenFailures);
  const store = useContext(ScreenFailures) ?? alone;
  const kind = failsWholeNode(error) || isConnectionLost(error) ? error.kind : null;

  useLayoutEffect(() => {
    if (!kind) return undefined;
    store.setState(({ failures }) => ({ failures: [...failures, { place, kind }] }));
    return () =>
      store.setState(({ failures }) => ({
        failures: failures.filter((failure) => failure.place !== place),
      }));
  }, [store, place, kind]);

  return useStore(store, ({ failures }) =>
    failures.some((failure) => failure.kind === kind && failure.place < place),
  );
}
