import { Terminal } from '@xterm/headless';
import { createBacklog } from '@/webviews/terminal/backlog';
import { limitOutput } from '@/webviews/terminal/limits';

async function afterOutput(...chunks) {
  const terminal = new Terminal({ cols: 20, rows: 5, allowProposedApi: true });
  limitOutput(terminal);
  const write = jest.spyOn(terminal, 'write');
  const backlog = createBacklog(terminal, () => '');
  for (const chunk of chunks) backlog.add(Buffer.from(chunk).toString('latin1'));
  await new Promise((resolve) => backlog.addStep(resolve));

  const { active } = terminal.buffer;
  const rows = Array.from({ length: active.length }, (_, row) => active.getLine(row));
  return {
    rows,
    text: rows.map((row) => row.translateToString(true)).join(''),
    longestWrite: Math.max(...write.mock.calls.map(([data]) => data.length)),
  };
}

test.each([
  ['at once', ['e' + '\u0301'.repeat(5000)]],
  ['one by one', ['e', ...Array(100).fill('\u0301')]],
])('a cell takes eight accents, when more come %s', async (_, chunks) => {
  const { rows, text } = await afterOutput(...chunks, 'end');
  expect(rows[0].getCell(0).getChars()).toBe('e' + '\u0301'.repeat(8));
  expect(text).toMatch(/end$/);
});

test('real text keeps all its accents in its cells', async () => {
  const letters = ['e\u0323\u0302', 'ที่', 'e\u0323\u0302', 'ที่', 'e\u0323\u0302'];
  const { rows } = await afterOutput(letters.join(''));
  expect(letters.map((_, column) => rows[0].getCell(column).getChars())).toEqual(letters);
});

test.each([...'STLMIZb'])('CSI %s with a count of two billion is ignored', async (final) => {
  expect((await afterOutput(`a\x1b[2000000000${final}b`)).text).toBe('ab');
});

test('a count larger than the screen still works', async () => {
  expect((await afterOutput('gone\x1b[999M-\x1b[99b')).text).toBe('-'.repeat(100));
});

test.each([
  ['costly sequences', ['\x1b[2J'.repeat(3000)]],
  ['a hyperlink that is never closed', ['\x1b]8;;https://a.test/\x07', 'x'.repeat(12_000)]],
])('the page gets turns during %s', async (_, chunks) => {
  expect((await afterOutput(...chunks)).longestWrite).toBe(512);
});

test('coloured text is written in one piece', async () => {
  expect((await afterOutput('\x1b[31mred\x1b[m\r'.repeat(1000))).longestWrite).toBe(12_000);
});
