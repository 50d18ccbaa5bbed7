import { utf8Bytes } from '@/src/proxmox/termproxy';
import { createOutputQueue } from './outputQueue';

const ALTERNATE_SCREEN = 1049;

/** Joins every open shell to the one page that draws them, and to its successor if it dies. */
export function createPageBridge() {
  const tabs = new Map();
  let send;

  function openOnPage(id) {
    const { queue, size, modes } = tabs.get(id);
    send({ type: 'open', id, size, modes, history: queue.history() });
    queue.deliverTo((items) => send({ type: 'write', id, items }));
  }

  const handlers = {
    taken: ({ queue }) => queue.acknowledge(),
    input: ({ shell }, { text, bytes, typed }) => shell.write(bytes ?? utf8Bytes(text), typed),
    size(tab, { cols, rows }) {
      tab.size = { cols, rows };
      tab.shell.resize(tab.size);
    },
    modes(tab, { modes }) {
      const fullScreen = modes.includes(ALTERNATE_SCREEN);
      if (fullScreen !== tab.modes.includes(ALTERNATE_SCREEN)) tab.onChange({ fullScreen });
      tab.modes = modes;
    },
  };

  return {
    /** `makeShell` is given the function that takes the shell's output. */
    add(id, makeShell, onChange) {
      const queue = createOutputQueue();
      tabs.set(id, { queue, onChange, modes: [], shell: makeShell(queue.add) });
      if (send) openOnPage(id);
    },

    remove(id) {
      tabs.delete(id);
      send?.({ type: 'close', id });
    },

    shell: (id) => tabs.get(id)?.shell,

    /** Call with nothing when the page is gone. */
    setPage(sendToPage) {
      send = sendToPage;
      tabs.forEach(({ queue, shell }, id) => {
        if (!send) return queue.deliverTo(undefined);
        openOnPage(id);
        return shell.redraw();
      });
    },

    receive(message) {
      if (tabs.has(message.id)) handlers[message.type](tabs.get(message.id), message);
    },
  };
}
