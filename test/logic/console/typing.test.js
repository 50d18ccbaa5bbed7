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
  [{ key: '€' }, [0x10020ac]],
])('the chord of %j', (press, keysyms) => {
  expect(chordOf(press)).toEqual(keysyms);
});

test('a key stops the text that is being typed, and says how far it got', () => {
  jest.useFakeTimers();
  let typed = '';
  const onProgress = jest.fn();
  const typist = createTypist({
    sendKey: (keysym, down) => down && (typed += String.fromCharCode(keysym)),
    onProgress,
  });
  typist.type('abcdefgh');
  jest.advanceTimersByTime(50);
  typist.press({ key: 'z' });
  jest.runAllTimers();
  expect(typed).toBe('abcz');
  expect(onProgress).toHaveBeenLastCalledWith({ done: 3, total: 8, stopped: true });
});
