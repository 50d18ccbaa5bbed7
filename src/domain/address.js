import { z } from 'zod';

const LABEL = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/i;
const NUMBER = /^(\d+|0x[\da-f]*)$/i;
const ADDRESS = /^(?:(https?):\/\/)?(\[[^\]]+\]|[^:/?#]+)(?::(\d+))?(\/[^?#]*)?(?:[?#].*)?$/i;
// As a network's settings write it: "192.0.2.10/24". The mask is not a path.
const WITH_MASK = /^([\d.]+|[\da-f]*:[\da-f]*:[\da-f:]*)\/\d{1,3}$/i;

/** "pve.lan:8006", with brackets around an IPv6 address. */
export const hostAndPort = ({ host, port }) => `${host.includes(':') ? `[${host}]` : host}:${port}`;

/** Scheme, host and port: what a pin belongs to. */
export const originOf = (address) =>
  `${address.https ? 'https' : 'http'}://${hostAndPort(address)}`;

/** What a saved secret belongs to, since one proxy can serve two clusters by path. */
export const apiBaseUrl = (connection) =>
  `${originOf(connection)}${connection.pathPrefix}/api2/json`;

const ADDRESS_FIELDS = [
  'https',
  'host',
  'port',
  'pathPrefix',
  'certFingerprint',
  'trustedByPhone',
  'id',
  'headerNames',
];

/** Where a connection's own requests go, the certificate expected there, and its extra headers. */
export const addressOf = (connection) =>
  Object.fromEntries(ADDRESS_FIELDS.map((name) => [name, connection[name]]));

export const shortAddress = (connection) => hostAndPort(connection) + connection.pathPrefix;

export function isHost(text) {
  if (text.includes(':')) return /^[\da-f:.]+$/i.test(text) && z.ipv6().safeParse(text).success;
  const labels = text.replace(/\.$/, '').split('.');
  // URL parsers read a name that ends in a number as an IPv4 address.
  if (NUMBER.test(labels[labels.length - 1])) return z.ipv4().safeParse(text).success;
  return text.length <= 253 && labels.every((label) => LABEL.test(label));
}

export const isPathPrefix = (text) =>
  /^(\/([\w.~@:+,=-]|%[\da-f]{2})+)*$/i.test(text) && !/\/(\.|%2e){1,2}(\/|$)/i.test(text);

export const tidyPathPrefix = (text) => text.replace(/\/api2(\/.*)?$/, '').replace(/\/+$/, '');

/** Those of `host`, `port`, `https` and `pathPrefix` that a pasted address spells out. */
export function splitAddress(text) {
  const address = text.replace(WITH_MASK, '$1');
  const [, scheme, host = address, port, path] = ADDRESS.exec(address) ?? [];
  const https = scheme?.toLowerCase() === 'https';
  return {
    host: host.replace(/^\[(.*:.*)\]$/, '$1').toLowerCase(),
    ...(scheme && { https, port: https ? '443' : '80', pathPrefix: '' }),
    ...(port && { port }),
    ...(path && { pathPrefix: tidyPathPrefix(path) }),
  };
}
