import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { createSavedStore } from './savedStore';

/** A saved store with one record of `fields` for each connection. Until it is changed, it is `empty`. */
export function createSavedPerConnection({ name, fields, empty }) {
  const store = createSavedStore({
    name,
    schema: z.object({ records: z.array(z.object({ connectionId: z.string(), ...fields })) }),
    initial: { records: [] },
  });

  const select = (id) => (state) =>
    state.records.find(({ connectionId }) => connectionId === id) ?? empty;
  const get = (id) => select(id)(store.getState());
  const allBut = (id, { records }) => records.filter(({ connectionId }) => connectionId !== id);

  return Object.assign(store, {
    select,
    get,

    /** Saves the fields that `change(record)` gives, unless they are what is already saved. */
    async change(id, change) {
      const changed = (record) => ({ ...record, ...change(record) });
      if (replaceEqualDeep(get(id), changed(get(id))) === get(id)) return;
      await store.save((state) => ({
        records: [...allBut(id, state), { ...changed(select(id)(state)), connectionId: id }],
      }));
    },

    forget(id) {
      if (get(id) !== empty)
        store.save((state) => ({ records: allBut(id, state) })).catch(() => {});
    },
  });
}
