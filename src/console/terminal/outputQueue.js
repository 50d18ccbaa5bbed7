import { t } from '@/src/strings';

const MOST_UNACKNOWLEDGED_BATCHES = 2;

// In characters of base64.
const BATCH = 1024 * 1024;
const MOST_WAITING = 16 * 1024 * 1024;
const HISTORY = 512 * 1024;

const sizeOf = (item) => (typeof item === 'string' ? item.length : 0);

/** A list of items that knows its size. */
function createPile() {
  const pile = {
    items: [],
    size: 0,
    add(item) {
      pile.items.push(item);
      pile.size += sizeOf(item);
    },
    takeOldest() {
      pile.size -= sizeOf(pile.items[0]);
      return pile.items.shift();
    },
    /** Drops the oldest items, always keeping the newest. Returns whether it dropped any. */
    trim(most) {
      const before = pile.size;
      while (pile.size > most && pile.items.length > 1) pile.takeOldest();
      return pile.size < before;
    },
  };
  return pile;
}

/**
 * Carries one shell's output to the page no faster than the page takes it. Adding never blocks,
 * so the socket is always drained; what a frozen page cannot take is skipped and marked.
 */
export function createOutputQueue() {
  const waiting = createPile();
  const history = createPile();
  let unacknowledged = 0;
  let skipped = false;
  let historyCut = false;
  let deliver;

  function flush() {
    while (deliver && waiting.items.length > 0 && unacknowledged < MOST_UNACKNOWLEDGED_BATCHES) {
      const batch = createPile();
      if (skipped) batch.add({ note: t('shells.notes.skipped') });
      skipped = false;
      while (waiting.items.length > 0 && batch.size < BATCH) batch.add(waiting.takeOldest());

      batch.items.forEach(history.add);
      historyCut = history.trim(HISTORY) || historyCut;
      unacknowledged += 1;
      deliver(batch.items);
    }
  }

  return {
    add(items) {
      items.forEach(waiting.add);
      skipped = waiting.trim(MOST_WAITING) || skipped;
      flush();
    },

    acknowledge() {
      unacknowledged -= 1;
      flush();
    },

    /** What a new page draws first, when the last one has died. */
    history: () => [
      ...(historyCut ? [{ note: t('shells.notes.earlierLost') }] : []),
      ...history.items,
    ],

    isHistoryCut: () => historyCut,

    deliverTo(page) {
      deliver = page;
      unacknowledged = 0;
      flush();
    },
  };
}
