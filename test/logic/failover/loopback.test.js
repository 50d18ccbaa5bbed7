import { isTestServer } from '../../../dev/loopback.mjs';
import { createDemoServer } from '../../faults/demoServer';

test.each([
  ['https://127.0.0.1:40001', true],
  ['https://127.0.1.9:40001', true],
  ['https://localhost:40001', true],
  ['https://[::1]:40001', true],
  ['https://127.0.0.1:8006', false],
  ['https://192.0.2.11:40001', false],
  ['https://127.0.0.1.example:40001', false],
])('whether tests may dial %s: %s', (url, allowed) => {
  expect(isTestServer(new URL(url))).toBe(allowed);
});

test('the demo gives each node a loopback address of its own', async () => {
  const { body } = await createDemoServer({ nodes: 300 }).request({
    method: 'GET',
    url: '/api2/json/cluster/status',
    signal: new AbortController().signal,
  });
  const ips = JSON.parse(body).data.flatMap(({ ip }) => ip ?? []);
  expect(new Set(ips).size).toBe(300);
  expect(ips.filter((ip) => !isTestServer(new URL(`https://${ip}:40001`)))).toEqual([]);
});
