function withoutEntries(list, isBad) {
  if (Array.isArray(list)) return list.filter((_, index) => !isBad(index));
  return Object.fromEntries(Object.entries(list).filter(([name]) => !isBad(name)));
}

/**
 * As much of a stored object as passes its `schema`, and whether that is all of it.
 * A list or map loses only its bad entries. Any other field that is bad or absent gets its default.
 */
export function salvage(stored, schema, defaults) {
  const data = { ...defaults, ...stored };
  const { error } = schema.safeParse(data);
  const paths = error?.issues.map(({ path }) => path) ?? [];

  for (const field of new Set(paths.map(([name]) => name))) {
    const bad = new Set(paths.filter(([name]) => name === field).map(([, entry]) => entry));
    const rest = !bad.has(undefined) && withoutEntries(data[field], (entry) => bad.has(entry));
    data[field] = rest && schema.shape[field].safeParse(rest).success ? rest : defaults[field];
  }
  return { data: schema.parse(data), whole: !error };
}
