// A browser has no safe place for secrets, so they last only as long as the page.
export const entries = new Map();

export const secureStore = {
  get: async (key) => entries.get(key) ?? null,
  set: async (key, value) => void entries.set(key, value),
  remove: async (key) => void entries.delete(key),
};
