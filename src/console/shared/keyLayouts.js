const CONTROL_KEYS = [...'ABCDEKLORUWXZ'].map((letter) => [
  `Ctrl+${letter}`,
  { key: letter.toLowerCase(), ctrl: true },
]);
const SHORTCUTS = {
  ...Object.fromEntries(CONTROL_KEYS),
  'Alt+.': { key: '.', alt: true },
  'Shift+Tab': { key: 'Tab', shift: true },
};
const MODIFIERS = ['ctrl', 'alt'];
const ACTIONS = [
  'paste',
  'snippets',
  'compose',
  'copyOutput',
  'ctrlAltDel',
  'nextPage',
  'keyboard',
];
const REPEATING = /^(Arrow|Page|Delete|Backspace)/;

const names = (text) => text.split(' ');

/** The keys that a user can put on the bar. */
export const KEY_CHOICES = {
  keys: names(
    'ArrowLeft ArrowDown ArrowUp ArrowRight Home End PageUp PageDown Insert Delete Backspace Enter alt',
  ),
  tools: names('paste snippets compose copyOutput'),
  symbols: [...'/|-~:;_\\<>&*$#!?=+%@^.\'"`()[]{}'],
  shortcuts: Object.keys(SHORTCUTS),
  functionKeys: Array.from({ length: 12 }, (_, index) => `F${index + 1}`),
};

/** What a key does: it holds a `modifier`, runs an `action`, or sends the page a `press`. */
export function keyNamed(name) {
  if (MODIFIERS.includes(name)) return { modifier: name };
  if (ACTIONS.includes(name)) return { action: name };
  return { press: SHORTCUTS[name] ?? { key: name }, repeats: REPEATING.test(name) };
}

const cap = (tap, swipe) => ({ tap, swipe });
const caps = (text) => names(text).map((name) => cap(name));
const fixed = (tap, swipe) => ({ tap, swipe, fixed: true });

const page = (top, bottom) => [
  [fixed('Escape'), fixed('Ctrl+C', 'Ctrl+R'), ...top],
  [fixed('Tab'), fixed('ctrl'), ...bottom, fixed('nextPage'), fixed('keyboard', 'compose')],
];

const STANDARD_PAGES = [
  page(
    [
      cap('/', '~'),
      cap('|', ':'),
      cap('ArrowUp', 'PageUp'),
      cap('-', '_'),
      ...caps('paste snippets'),
    ],
    [cap('alt'), cap('ArrowLeft', 'Home'), cap('ArrowDown', 'PageDown'), cap('ArrowRight', 'End')],
  ),
  page(
    [...caps('Home PageUp'), cap(':', ';'), cap('>', '<'), cap('&', '\\'), cap('compose')],
    [...caps('End PageDown'), cap('Delete', 'Insert'), cap('*', '$')],
  ),
  page(caps('F1 F2 F3 F4 F5 F6'), [
    cap('alt'),
    cap('F7', 'F10'),
    cap('F8', 'F11'),
    cap('F9', 'F12'),
  ]),
];

// A remote screen lacks the terminal's tools, so other keys take their places.
export const ON_A_VM = { snippets: 'ctrlAltDel', compose: 'Meta', copyOutput: 'Enter' };
export const ON_A_VNC_SHELL = { snippets: ':', compose: '=', copyOutput: 'Enter' };

/**
 * Pages of two rows of caps. A cap names the key for a `tap`, and may name one for a `swipe` up.
 * `changedKeys` holds the user's own caps, by `place`.
 */
export function keyLayout(changedKeys, substitutes = {}) {
  const available = (name) => substitutes[name] ?? name;
  return STANDARD_PAGES.map((rows, pageIndex) =>
    rows.map((row, rowIndex) =>
      row.map((standard, column) => {
        const place = [pageIndex, rowIndex, column].join('.');
        const { tap, swipe } = (!standard.fixed && changedKeys[place]) || standard;
        return { ...standard, place, tap: available(tap), swipe: available(swipe) };
      }),
    ),
  );
}

const ROW_START = names('Escape Ctrl+C Tab ctrl alt');
const ROW_END = names('ArrowLeft ArrowDown ArrowUp ArrowRight nextPage keyboard');

/** A page as one row, with its arrows side by side. */
export function inOneRow(rows) {
  const all = rows.flat();
  const inOrder = (order) => order.flatMap((name) => all.filter(({ tap }) => tap === name));
  const others = all.filter(({ tap }) => ![...ROW_START, ...ROW_END].includes(tap));
  return [...inOrder(ROW_START), ...others, ...inOrder(ROW_END)];
}

/** A tap holds a modifier for one key, a second locks it, and a third releases it. */
export function tapModifier(held, name) {
  const { [name]: state, ...others } = held;
  return state === 'locked' ? others : { ...others, [name]: state ? 'locked' : 'once' };
}
