import { shallow } from 'zustand/shallow';
import { utf8Bytes } from '@/src/domain/utf8Bytes';
import { createOutputQueue } from './outputQueue';

/** Carries each tab's messages to the one page that draws them, and to its successor if it dies. */
export function createPageBridge() {
  const tabs = new Map();
  let send;

  function openOnPage(id) {
    const { queue, size, modes, status } = tabs.get(id);
    send({ type: 'open', id, size, modes, history: queue.history() });
    send({ type: 'live', id, ...status });
    queue.deliverTo((items) => send({ type: 'write', id, items }));
  }

  const handlers = {
    taken: ({ queue }) => queue.acknowledge(),
    input: ({ onEvent }, { text, bytes, typed, drawingOldOutput }) =>
      onEvent('keys', { bytes: bytes ?? utf8Bytes(text), typed, drawingOldOutput }),
    size(tab, { cols, rows }) {
      if (tab.size?.cols === cols && tab.size?.rows === rows) return;
      tab.size = { cols, rows };
      tab.onEvent('resize', { size: tab.size });
    },
    modes: (tab, { modes }) => (tab.modes = modes),
  };

  return {
    /** `onEvent(type, facts)` is told of keys, a resize, and what a new page lacks. */
    add(id, onEvent) {
      tabs.set(id, { queue: createOutputQueue(), onEvent, modes: [], status: { live: false } });
      if (send) openOnPage(id);
    },

    remove(id) {
      tabs.delete(id);
      send?.({ type: 'close', id });
    },

    write: (id, items) => tabs.get(id)?.queue.add(items),

    /** Tells the page whether the shell is connected (`live`), and whether keys are `paused`. */
    setLive(id, status) {
      if (!tabs.has(id) || shallow(tabs.get(id).status, status)) return;
      tabs.get(id).status = status;
      send?.({ type: 'live', id, ...status });
    },

    /** Call with nothing when the page is gone. */
    setPage(sendToPage) {
      send = sendToPage;
      tabs.forEach(({ queue, onEvent }, id) => {
        if (!send) return queue.deliverTo(undefined);
        const lost = queue.isHistoryCut();
        openOnPage(id);
        if (lost) onEvent('scrollbackLost');
        return onEvent('redraw');
      });
    },

    receive(message) {
      if (tabs.has(message.id)) handlers[message.type](tabs.get(message.id), message);
    },
  };
}
