import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * One JSON value in AsyncStorage, kept as `{ format, data }`.
 * `migrations[0]` turns format 1 into format 2, and so on.
 */
export function storedRecord({ name, schema, migrations = [] }) {
  const key = `quorate.${name}`;
  const currentFormat = migrations.length + 1;

  function decode(text) {
    const { format, data } = JSON.parse(text);
    if (!(format >= 1 && format <= currentFormat)) throw new Error('Unknown stored format');
    return schema.parse(migrations.slice(format - 1).reduce((old, step) => step(old), data));
  }

  return {
    /** Gives `{ data }`, `{}` when nothing is stored, or `{ keptAside: true }`. */
    async load() {
      const text = await AsyncStorage.getItem(key);
      if (text === null) return {};
      try {
        return { data: decode(text) };
      } catch {
        await AsyncStorage.setItem(`${key}.unreadable.${Date.now()}`, text);
        await AsyncStorage.removeItem(key);
        return { keptAside: true };
      }
    },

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
