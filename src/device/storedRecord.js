import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * One JSON value in AsyncStorage, kept as `{ format, data }`.
 * `migrations[0]` turns format 1 into format 2, and so on.
 */
export function storedRecord({ name, schema, migrations = [] }) {
  const key = `quorate.${name}`;
  const reportKey = `${key}.toReport`;
  const currentFormat = migrations.length + 1;

  function decode(text) {
    const { format, data } = JSON.parse(text);
    if (!(format >= 1 && format <= currentFormat)) throw new Error('Unknown stored format');
    return schema.parse(migrations.slice(format - 1).reduce((old, step) => step(old), data));
  }

  return {
    /** Gives `data`, if any is stored. `keptAside` is true from an unreadable value until `acknowledge`. */
    async load() {
      const keptAside = Boolean(await AsyncStorage.getItem(reportKey));
      const text = await AsyncStorage.getItem(key);
      if (text === null) return { keptAside };
      try {
        return { data: decode(text), keptAside };
      } catch {
        await AsyncStorage.setItem(`${key}.unreadable.${Date.now()}`, text);
        await AsyncStorage.setItem(reportKey, '1');
        await AsyncStorage.removeItem(key);
        return { keptAside: true };
      }
    },

    acknowledge: () => AsyncStorage.removeItem(reportKey),

    save: (data) =>
      AsyncStorage.setItem(
        key,
        JSON.stringify({ format: currentFormat, data: schema.parse(data) }),
      ),

    async erase() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove([key, ...keys.filter((each) => each.startsWith(`${key}.`))]);
    },
  };
}
