import { SerializeAddon } from '@xterm/addon-serialize';
import { Terminal } from '@xterm/headless';
import fc from 'fast-check';
import { createBacklog } from '@/webviews/terminal/backlog';
import { cutAt } from '../../support/cutAt';

const bytesOf = (text) => Buffer.from(text).toString('latin1');

function headless(scrollback) {
  const terminal = new Terminal({
    cols: 20,
    rows: 5,
    scrollback,
    allowProposedApi: true,
    logLevel: 'off',
  });
  const serializer = new SerializeAddon();
  terminal.loadAddon(serializer);
  return { terminal, state: () => serializer.serialize() };
}

async function lossless(bytes, scrollback) {
  const { terminal, state } = headless(scrollback);
  await new Promise((done) => terminal.write(Buffer.from(bytes, 'latin1'), done));
  return state();
}

async function throughBacklog(chunks, scrollback, meanwhile) {
  const { terminal, state } = headless(scrollback);
  const write = jest.spyOn(terminal, 'write');
  const backlog = createBacklog(terminal, () => '[gap]');
  chunks.forEach(backlog.add);
  meanwhile?.(backlog);
  await new Promise(backlog.addStep);
  return {
    terminal,
    state: state(),
    drawn: write.mock.calls.reduce((sum, [data]) => sum + data.length, 0),
  };
}

const lines = (count, line) =>
  Array.from({ length: count }, (_, index) => `${line(index)}\r\n`).join('');

test('a flood draws little more than the scrollback, and ends as a lossless run does', async () => {
  const flood = bytesOf(
    `\x1b[?2004h\x1b[?1h${lines(200_000, (index) => (index === 50_000 ? '\x1b[1;31m' : `é ${index}`))}$ `,
  );
  const { state, drawn } = await throughBacklog(flood.match(/[^]{1,65536}/g), 10_000);
  expect(state).toBe(await lossless(flood, 10_000));
  expect(drawn).toBeLessThan(flood.length / 10);
});

test('any output, cut anywhere, ends as a lossless run does', async () => {
  const words = fc.constantFrom(
    '',
    'plain',
    '日本😀é',
    'a line so long that it wraps twice over the edge',
    'tab\tbed',
    'over\rwrite',
    '\x1b[32mgreen\x1b[m\x1b[K',
  );
  const run = fc
    .tuple(fc.constantFrom(1, 12, 40, 2500), words)
    .map(([count, word]) => lines(count, (index) => word + index));
  const control = fc.constantFrom(
    '\x1b[?1049h',
    '\x1b[?1049l',
    '\x1b[?1h',
    '\x1b[?7l',
    '\x1b[H',
    '\x1b[2J',
    '\x1b[44m',
    '\x1b[1m',
    '\x1b[0;4m',
    '\x1b[1;4r',
    '\x1b(0',
    '\x1b]0;title\x07',
    '\x1b[4h',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(run, control), { minLength: 3 }),
      fc.array(fc.nat()),
      async (parts, cuts) => {
        const bytes = bytesOf(parts.join(''));
        expect((await throughBacklog(cutAt(bytes, cuts), 20)).state).toBe(
          await lossless(bytes, 20),
        );
      },
    ),
    { seed: 7, numRuns: 120 },
  );
});

describe('output that cannot be thinned', () => {
  const redraws = (megabytes) =>
    `${'\x1b[?25lworking\r'.repeat(megabytes * 40_000)}\x1b[?1h${'\x1b[?25lworking\r'.repeat(megabytes * 40_000)}`;
  const flood = (megabytes) => [
    'start\r\n',
    redraws(megabytes).replaceAll('\r', '\x1b[9G'),
    '\r\nend',
  ];

  test('is drawn whole while it fits', async () => {
    expect((await throughBacklog(flood(3), 20)).state).not.toContain('[gap]');
  });

  test.each([
    ['past the limit', 9, undefined],
    ['on Ctrl+C', 3, (backlog) => backlog.hurry()],
  ])('is skipped %s, with a mark and with its modes kept', async (_, megabytes, meanwhile) => {
    const { state, terminal } = await throughBacklog(flood(megabytes), 20, meanwhile);
    expect(state).toMatch(/start\r\n\[gap\][^]*end/);
    expect(terminal.modes.applicationCursorKeysMode).toBe(true);
  });
});
