import { ProxmoxError } from './errors';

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

// A whole reply of the wrong type is a failure. Read as empty, it would claim "no disks".

export function expectRows(reply) {
  if (!Array.isArray(reply)) throw new ProxmoxError('notProxmox');
  return asRows(reply);
}

export function expectRecord(reply) {
  if (!isRecord(reply)) throw new ProxmoxError('notProxmox');
  return reply;
}
