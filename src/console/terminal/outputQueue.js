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
    /** Drops the oldest items, always keeping the newest. Returns those dropped. */
    trim(most) {
      const dropped = [];
      while (pile.size > most && pile.items.length > 1) dropped.push(pile.takeOldest());
      return dropped;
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
  /** One item that stands for all that were skipped. */
  let gap;
  let historyCut = false;
  let deliver;

  function flush() {
    while (deliver && waiting.items.length > 0 && unacknowledged < MOST_UNACKNOWLEDGED_BATCHES) {
      const batch = createPile();
      if (gap) batch.add({ ...gap, note: t('shells.notes.skipped') });
      gap = undefined;
      while (waiting.items.length > 0 && batch.size < BATCH) batch.add(waiting.takeOldest());

      batch.items.forEach(history.add);
      historyCut = history.trim(HISTORY).length > 0 || historyCut;
      unacknowledged += 1;
      deliver(batch.items);
    }
  }

  return {
    add(items) {
      items.forEach(waiting.add);
      // A page that missed the end of a replay would take no more keys.
      for (const item of waiting.trim(MOST_WAITING))
        gap = { ...gap, ...(sizeOf(item) === 0 && item) };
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
