const keyOf = ({ type, vmid }) => `${type}/${vmid}`;

const byKey = (remembered) => new Map(remembered.map((entry) => [entry[0], entry]));

/** `[key, name, isTemplate]` for each listed guest. One that the server no longer names keeps its entry. */
export function namesToRemember({ guests, templates }, remembered) {
  const earlier = byKey(remembered);
  const entryOf = (isTemplate) => (guest) =>
    guest.unnamed ? earlier.get(keyOf(guest)) : [keyOf(guest), guest.name, isTemplate];
  return [...guests.map(entryOf(false)), ...templates.map(entryOf(true))].filter(Boolean);
}

/** Five minutes after a node dies, the server forgets its guests' names and which are templates. */
export function withRememberedNames(resources, remembered) {
  if (!resources.guests.some(({ unnamed }) => unnamed)) return resources;
  const earlier = byKey(remembered);
  const guests = [];
  const templates = [...resources.templates];
  for (const guest of resources.guests) {
    const [, name, isTemplate] = (guest.unnamed && earlier.get(keyOf(guest))) || [];
    (isTemplate ? templates : guests).push(name ? { ...guest, name } : guest);
  }
  return { ...resources, guests, templates };
}
