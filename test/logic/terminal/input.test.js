import { PASTE_LIMIT_BYTES, preparePaste, undoSmartPunctuation } from '@/src/console/shared/paste';
import { encodeKey } from '@/webviews/terminal/keyCodes';

test.each([
  [{ key: 'C', ctrl: true }, '\x03'],
  [{ key: '[', ctrl: true }, '\x1b'],
  [{ key: ' ', ctrl: true }, '\0'],
  [{ key: 'é', ctrl: true }, 'é'],
  [{ key: 'x', ctrl: true, alt: true }, '\x1b\x18'],
  [{ key: 'Backspace', alt: true }, '\x1b\x7f'],
  [{ key: 'Delete', ctrl: true }, '\x1b[3;5~'],
  [{ key: 'F2', alt: true }, '\x1b[1;3Q'],
])('%j is sent as %j', (press, bytes) => expect(encodeKey(press, false)).toBe(bytes));

test('a paste loses its control characters and keeps its text', () => {
  expect(preparePaste('a\tb\x03\x1b[201~\x9b201~日')).toEqual({
    text: 'a\tb[201~201~日',
    needsPreview: false,
  });
  expect(preparePaste('ls\r').needsPreview).toBe(true);
});

test('the paste limit counts bytes', () => {
  expect(preparePaste('é'.repeat(PASTE_LIMIT_BYTES / 2)).refused).toBeUndefined();
  expect(preparePaste('é'.repeat(PASTE_LIMIT_BYTES / 2 + 1)).refused).toBe('tooLarge');
});

test('smart punctuation is taken back', () => {
  expect(undoSmartPunctuation('grep —color “it’s”')).toBe(`grep --color "it's"`);
});
