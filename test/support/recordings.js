import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { installServices } from '@/src/device/services';
import { createClient } from '@/src/proxmox/client';
import { referenceDir } from './reference.mjs';

export const recordedAddress = { host: 'pve.test', port: 8006, pathPrefix: '', https: true };

const routeOf = (method, url) => `${method} ${decodeURIComponent(url.split('?')[0])}`;

/** The requests and replies recorded on a real server, each with its `route` and `data`. */
export const readRecording = (pve) =>
  gunzipSync(readFileSync(path.join(referenceDir, `recordings/pve-${pve}.jsonl.gz`)))
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .map((each) => ({ ...each, route: routeOf(each.method, each.path), data: each.reply?.data }));

/** A log was recorded in pages, which a reader may now ask for in other sizes. */
function logPage(pages, query) {
  const lines = [];
  for (const line of pages.flatMap(({ data }) => data)) lines[line.n - 1] = line;
  const start = Number(query.get('start'));
  const data = lines.slice(start, start + Number(query.get('limit') ?? 50)).filter(Boolean);
  return { data, total: lines.length };
}

/**
 * The app's client on a network without sockets. It answers `record`'s route with that record, and
 * any other route with its last successful one.
 */
export function replay(records, record) {
  async function request({ method, url }) {
    const route = routeOf(method, url.split('/api2/json')[1]);
    const alike = records.filter((each) => each.route === route && each.status === 200);
    const { status, reason, reply } = (route === record.route ? record : alike.at(-1)) ?? {
      status: 501,
    };
    const body = route.endsWith('/log') ? logPage(alike, new URL(url).searchParams) : reply;
    const headers = { date: new Date(record.at * 1000).toUTCString() };
    return { status, reason, headers, body: body ? JSON.stringify(body) : '' };
  }
  installServices({ network: { request, openSocket: async () => ({}) } });
  const serverVersion = records.find((each) => each.route === 'GET /version' && each.data).data
    .version;
  return createClient({ address: recordedAddress, serverVersion });
}
