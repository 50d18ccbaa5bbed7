// Any field of a reply can be absent or of another type, so each is read through one of these.

export function asNumber(value) {
  const number = typeof value === 'string' && value.trim() ? Number(value) : value;
  return Number.isFinite(number) ? number : null;
}

export const asText = (value) =>
  (typeof value === 'string' || Number.isFinite(value) ? String(value).trim() : '') || null;

export const asFlag = (value) => value === true || Boolean(asNumber(value));

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

export const asRecord = (value) => (isRecord(value) ? value : {});

export const asRows = (value) => (Array.isArray(value) ? value.filter(isRecord) : []);
