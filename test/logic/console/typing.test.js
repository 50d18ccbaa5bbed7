import { prepareTyping } from '@/src/console/vnc/typing';
import { chordOf } from '@/webviews/vnc/keysyms';
import { createTypist } from '@/webviews/vnc/typist';

afterEach(() => jest.useRealTimers());

test.each([
  ['S3cret!', { text: 'S3cret!', needsPreview: false }],
  ['a\r\nb\rc\x1b', { text: 'a\nb\nc', needsPreview: true }],
  ['', { refused: 'empty' }],
  ['x'.repeat(2001), { refused: 'tooLongToType' }],
  ['a\u00a0b', { refused: 'noKey', facts: { character: '\u00a0', code: '00A0' } }],
  ['ok 🙂', { refused: 'noKey', facts: { character: '🙂', code: '1F642' } }],
])('clipboard %# is typed whole or not at all', (pasted, outcome) => {
  expect(prepareTyping(pasted)).toEqual(outcome);
});

test.each([
  [{ key: '1' }, [0x31]],
  [{ key: '!' }, [0xffe1, 0x21]],
  [{ key: 'F' }, [0xffe1, 0x46]],
  [{ key: 'F2', ctrl: true, alt: true }, [0xffe3, 0xffe9, 0xffbf]],
  [{ key: 'Tab', shift: true }, [0xffe1, 0xff09]],
])('the chord of %j', (press, keysyms) => {
  expect(chordOf(press)).toEqual(keysyms);
});

describe('while a paste is being typed', () => {
  const NAMES = { 0xff0d: '<Enter>', 0xff09: '<Tab>', 0xff1b: '<Esc>', 0xffe3: '<Ctrl>' };
  let typed, typist, onProgress;

  beforeEach(() => {
    jest.useFakeTimers();
    typed = '';
    onProgress = jest.fn();
    typist = createTypist({
      sendKey: (keysym, down) => down && (typed += NAMES[keysym] ?? String.fromCharCode(keysym)),
      onProgress,
    });
    typist.type('abcdefgh');
    jest.advanceTimersByTime(50);
  });

  test('keys and further pastes wait their turn', () => {
    typist.press({ key: 'Tab' });
    typist.type('secret');
    typist.press({ key: 'Enter' });
    jest.runAllTimers();
    expect(typed).toBe('abcdefgh<Tab>secret<Enter>');
    expect(onProgress).toHaveBeenLastCalledWith({ done: 14, total: 14 });
  });

  test.each([
    ['Esc', () => typist.press({ key: 'Escape' }), 'abc<Esc>'],
    ['Ctrl+C', () => typist.press({ key: 'c', ctrl: true }), 'abc<Ctrl>c'],
    ['Stop typing', () => typist.stopText(), 'abc'],
    ['a dropped link', () => typist.dropAll(), 'abc'],
  ])('%s stops it, and the Enter behind it', (_, stop, received) => {
    typist.press({ key: 'Enter' });
    stop();
    jest.runAllTimers();
    expect(typed).toBe(received);
    expect(onProgress).toHaveBeenLastCalledWith({ done: 3, total: 8, stopped: true });
  });
});
