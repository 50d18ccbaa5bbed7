import { create } from 'zustand';

/**
 * How reading the phone's storage went. `unreadable` is true if anything had to be left out, and
 * `newer` names the records that a newer Quorate saved.
 */
export const useSavedData = create(() => ({ loaded: false, unreadable: false, newer: [] }));
