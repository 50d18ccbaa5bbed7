import { ProxmoxError } from './errors';
import { asText, expectRecord } from './fields';

const numbersOf = (version) => (version.match(/\d+/g) ?? []).map(Number);

/** A server whose version is not known yet counts as the newest. */
export function versionAtLeast(version, wanted) {
  if (!version) return true;
  const actual = numbersOf(version);
  const differences = numbersOf(wanted).map((part, index) => (actual[index] ?? 0) - part);
  return (differences.find(Boolean) ?? 0) >= 0;
}

/** "5.4-15", "6.4-14" or "8.4.21". Servers 4 and 5 send the last part as `release`. */
export async function fetchVersion(client) {
  const reply = expectRecord(await client.get('/version'));
  const version = asText(reply.version);
  if (!/^\d+\.\d+/.test(version)) throw new ProxmoxError('notProxmox');
  return /^\d+\.\d+$/.test(version) && /^\d+$/.test(reply.release)
    ? `${version}-${reply.release}`
    : version;
}
