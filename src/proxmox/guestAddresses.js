import { asRecord, asRows, asText } from './fields';
import { guestPath } from './guests';

const LOOPBACK_OR_LINK_LOCAL = /^(127\.|169\.254\.|::1$|fe80:)/i;

function readInterface({ name, inet, inet6, 'ip-addresses': all }) {
  // Before 8.4, a container gives only the last address of each kind.
  const addresses = all ? asRows(all).map((each) => each['ip-address']) : [inet, inet6];
  return addresses
    .map((address) => asText(address)?.split('/')[0])
    .filter((address) => address && !LOOPBACK_OR_LINK_LOCAL.test(address))
    .map((address) => ({ device: asText(name), address }));
}

/** A running guest's addresses as `{ device, address }`. Null where the server cannot tell. */
export async function fetchGuestAddresses(client, guest) {
  const isVm = guest.type === 'qemu';
  if (!client.since(isVm ? '5.2' : '8.1')) return null;
  const reply = await client.get(
    `${guestPath(guest)}/${isVm ? 'agent/network-get-interfaces' : 'interfaces'}`,
  );
  const interfaces = isVm ? asRecord(reply).result : reply;
  return Array.isArray(interfaces) ? asRows(interfaces).flatMap(readInterface) : null;
}
