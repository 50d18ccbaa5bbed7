import fc from 'fast-check';

const junk = fc.constantFrom(undefined, null, '', 'text', '7', 0, -1, true, [], {});

/** The value, with any part of it dropped, nulled or retyped. */
export function damaged(value) {
  const orJunk = (part) => fc.oneof({ arbitrary: damaged(part), weight: 6 }, junk);
  if (Array.isArray(value)) return fc.tuple(...value.map(orJunk));
  if (typeof value !== 'object') return fc.constant(value);
  return fc.record(
    Object.fromEntries(Object.entries(value).map(([name, part]) => [name, orJunk(part)])),
    { noNullPrototype: true },
  );
}
