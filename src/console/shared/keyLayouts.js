// A layout is pages of two rows. Each cap is a `key` for the page (one character or a DOM key
// name), a `modifier`, or an `action` for the screen.

const keys = (...names) => names.map((key) => ({ key, repeats: /^(Arrow|Page|Delete)/.test(key) }));
const actions = (...names) => names.map((action) => ({ action }));
const MODIFIERS = [{ modifier: 'ctrl' }, { modifier: 'alt' }];
const PAGE_END = actions('moreKeys', 'keyboard');

/** Three caps are each screen's own: two on the first page and one on the second. */
const keyLayout = ([first, second, third]) => [
  [
    [...keys('Escape', '/', '|', '-', 'ArrowUp', '~'), first, second],
    [...keys('Tab'), ...MODIFIERS, ...keys('ArrowLeft', 'ArrowDown', 'ArrowRight'), ...PAGE_END],
  ],
  [
    [...keys('Home', 'PageUp', 'Insert', '<', '>', '&', '\\'), third],
    [...keys('End', 'PageDown', 'Delete', '*', '$', '_'), ...PAGE_END],
  ],
  [
    [...keys('F1', 'F2', 'F3', 'F4', 'F5', 'F6'), ...MODIFIERS],
    [...keys('F7', 'F8', 'F9', 'F10', 'F11', 'F12'), ...PAGE_END],
  ],
];

export const TERMINAL_KEYS = keyLayout(actions('paste', 'snippets', 'compose'));
export const VM_KEYS = keyLayout([...actions('paste', 'ctrlAltDel'), ...keys('Meta')]);
export const VNC_SHELL_KEYS = keyLayout([...actions('paste'), ...keys(':', ';')]);

/** A tap latches a modifier for one key, a second locks it, and a third lets go. */
export function tapModifier(held, name) {
  const { [name]: state, ...others } = held;
  return state === 'locked' ? others : { ...others, [name]: state ? 'locked' : 'once' };
}
