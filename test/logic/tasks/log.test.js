import fc from 'fast-check';
import { cutIntoBlocks, joinLog, markProblems, outcomeOfLine } from '@/src/domain/taskLog';
import { fetchLogBefore, fetchLogTail } from '@/src/proxmox/taskLog';
import { parseUpid } from '@/src/proxmox/tasks';
import { servingLog } from '../../support/replying';
import { UPID } from '../../support/standIn';

test('however a log grows, every line is read once and in order', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(0, 1, 50, 199, 200, 201, 4999, 5000, 10_001), {
        minLength: 1,
        maxLength: 4,
      }),
      async (bursts) => {
        const lines = [];
        const client = servingLog(lines);
        let tail;
        for (const count of bursts) {
          for (let added = 0; added < count; added += 1) lines.push(`line ${lines.length}`);
          tail = await fetchLogTail(client, UPID, tail);
        }
        const parts = [tail];
        while (parts[0].skipped > 0)
          parts.unshift(await fetchLogBefore(client, UPID, parts[0].skipped));

        const log = joinLog(parts.map(markProblems));
        expect(log.text() === lines.join('\n')).toBe(true);
        expect(log.lineAt(lines.length >> 1)).toBe(lines[lines.length >> 1]);
      },
    ),
    { seed: 7, numRuns: 60 },
  ));

test('a total far beyond the end of the log is not believed', async () => {
  const lines = Array(300).fill('line');
  const { getPage } = servingLog(lines);
  const client = { getPage: async (...asked) => ({ ...(await getPage(...asked)), total: 1e12 }) };
  expect(await fetchLogTail(client, UPID)).toEqual({ skipped: 0, lines });
});

test('a line that was half written is completed', async () => {
  const tail = await fetchLogTail(servingLog(['one', 'waiting..']), UPID);
  const { lines } = await fetchLogTail(servingLog(['one', 'waiting... done', 'three']), UPID, tail);
  expect(lines).toEqual(['one', 'waiting... done', 'three']);
});

test('lines keep their indent and lose terminal codes', async () => {
  const written = ['  indented', '\x1b[1;31mred\x1b[0m', '10%\r50%\r100%\r', 42, null, {}];
  const { lines } = await fetchLogTail(servingLog(written), UPID);
  expect(lines).toEqual(['  indented', 'red', '100%', '42', '', '']);
});

test.each([
  ['ERROR: Backup of VM 106 failed', 'failed'],
  ['2026-01-03 10:00:01 ERROR: migration aborted', 'failed'],
  ['INFO: Error: no space left', 'failed'],
  ['zstd: error 70 : Write error : cannot write block', 'failed'],
  ['E: Failed to fetch', 'failed'],
  ['TASK ERROR: job errors', 'failed'],
  ['WARN: old systemd', 'warning'],
  ['  WARNING: You have not turned on protection', 'warning'],
  ['TASK WARNINGS: 1', 'warning'],
  ['TASK OK', 'ok'],
  ['INFO: CT Name: error-pages', null],
  ['errors: No known data errors', null],
])('%s reads as %s', (line, outcome) => expect(outcomeOfLine(line)).toBe(outcome));

test("a Ceph disk's number is not taken for a guest's", () =>
  expect(parseUpid('UPID:a:1:2:3:cephdestroyosd:104:root@pam:').vmid).toBeNull());

test('the first error outranks an earlier warning, and starts a block', () => {
  const parts = [
    { skipped: 0, lines: ['WARN: a', 'b'] },
    { skipped: 2, lines: ['c', 'ERROR: d', 'ERROR: e'] },
  ];
  const { length, problem } = joinLog(parts.map(markProblems));
  expect(problem).toEqual({ outcome: 'failed', index: 3 });
  expect(cutIntoBlocks(length, problem.index).map(({ start }) => start)).toContain(3);
});
