import { Terminal } from '@xterm/headless';
import { findMatches } from '@/webviews/terminal/find/matches';
import { createSearch } from '@/webviews/terminal/find/search';
import { limitOutput } from '@/webviews/terminal/limits';

const COLS = 10;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function searching(output, scrollback = 100) {
  const terminal = new Terminal({ cols: COLS, rows: 4, scrollback, allowProposedApi: true });
  limitOutput(terminal);
  const onCount = jest.fn();
  function write(text) {
    terminal.write(text);
    jest.runAllTimers();
  }
  write(output);
  return {
    terminal,
    write,
    found: () => onCount.mock.lastCall[0],
    ...createSearch(terminal, onCount),
  };
}

test.each([
  ['in any letter case', 'an ÄRGER', 'ärger', 3, 5],
  ['across a wrapped row', '12345678fault', 'fault', 8, 5],
  ['after wide characters and accents', '日😀e\u0301 ok', 'ok', 6, 2],
  ['that is wide', 'a日本b', '日本', 1, 4],
  ['around a wide character that did not fit its row', '123456789日x', '9日x', 8, 5],
  ['after a gap that the cursor skipped', 'a\x1b[3Cb', ' b', 3, 2],
  ['that would be a pattern', 'ab a.* [x', '.* [', 4, 4],
])('text is found %s', (_, output, text, cell, length) => {
  const matches = findMatches(searching(output).terminal, text);
  expect([matches.count, matches.at(0)]).toEqual([1, { cell, length }]);
});

test('a match does not run on into the next line', () => {
  expect(findMatches(searching('ab\r\ncd').terminal, 'bc').count).toBe(0);
});

test('in one line of 450 KB, each row is read once and every match is counted', () => {
  const { terminal, find, found } = searching('abc'.repeat(150_000), 50_000);
  const getLine = jest.spyOn(terminal.buffer.active, 'getLine');
  find('ca');
  expect(found()).toEqual({ index: 149_998, count: 149_999 });
  expect(getLine.mock.calls.length).toBeLessThan(45_100);
});

test('stepping wraps around, and scrolls to the match', () => {
  const { find, found, inView } = searching(`x${'\r\n'.repeat(30)}`.repeat(3));
  const step = (forwards) => {
    find('x', forwards);
    return [found().index, inView().find(({ isCurrent }) => isCurrent).cell / COLS];
  };
  expect([step(), step(true), step(), step()]).toEqual([
    [2, 60],
    [0, 0],
    [2, 60],
    [1, 30],
  ]);
});

test('under live output the count follows, and the current match stays the same', () => {
  const { find, found, write } = searching('hit 1\r\nhit 2\r\nhit 3\r\n', 4);
  find('hit');
  write('hit 4\r\nhit 5\r\nhit 6\r\n');
  expect(found()).toEqual({ index: 2, count: 6 });
  write('\r\n\r\n');
  expect(found()).toEqual({ index: 1, count: 5 });
  write('\r\n\r\n');
  expect(found()).toEqual({ index: 0, count: 3 });
});

test('a match that appears later is counted, on a full screen too', () => {
  const { find, found, write, inView } = searching('');
  find('late');
  expect(found().count).toBe(0);
  write('\x1b[?1049h\x1b[2Hlate');
  expect(found()).toEqual({ index: 0, count: 1 });
  expect(inView()).toMatchObject([{ cell: COLS, length: 4 }]);
  find('');
  expect(inView()).toEqual([]);
});
