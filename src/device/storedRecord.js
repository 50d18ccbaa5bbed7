import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { salvage } from '@/src/domain/salvage';

const envelope = z.object({ format: z.int().positive(), data: z.unknown() });

/**
 * One JSON object in AsyncStorage, kept as `{ format, data }`.
 * `migrations[0]` turns format 1 into format 2, and so on. A new field needs only its `initial`.
 */
export function storedRecord({ name, schema, initial, migrations = [] }) {
  const key = `quorate.${name}`;
  const reportKey = `${key}.toReport`;
  const currentFormat = migrations.length + 1;

  function decode(text) {
    try {
      const { format, data } = envelope.parse(JSON.parse(text));
      if (format > currentFormat) return { data: initial, whole: true, newer: true };
      const steps = migrations.slice(format - 1);
      const migrated = steps.reduce((old, step) => step(old), z.looseObject({}).parse(data));
      return salvage(migrated, schema, initial);
    } catch {
      return { data: initial, whole: false };
    }
  }

  const save = (data) =>
    AsyncStorage.setItem(key, JSON.stringify({ format: currentFormat, data: schema.parse(data) }));

  return {
    save,

    /**
     * Gives the `data`, and `newer` if a later release saved it in a format that this one lacks.
     * A damaged record is copied aside whole, and `keptAside` is then true until `acknowledge`.
     */
    async load() {
      const text = await AsyncStorage.getItem(key);
      const { data, whole, newer } = text === null ? { data: initial, whole: true } : decode(text);
      if (!whole) {
        await AsyncStorage.setItem(`${key}.unreadable.${Date.now()}`, text);
        await AsyncStorage.setItem(reportKey, '1');
        await save(data);
      }
      return { data, newer, keptAside: Boolean(await AsyncStorage.getItem(reportKey)) };
    },

    acknowledge: () => AsyncStorage.removeItem(reportKey),

    async erase() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove([key, ...keys.filter((each) => each.startsWith(`${key}.`))]);
    },
  };
}
