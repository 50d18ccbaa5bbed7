import { post } from './bridge';
import { createSoftKeyboard } from './softKeyboard';

/**
 * Joins the app's key bar and the phone's keyboard into one `onKey`, with the bar's Ctrl and Alt
 * applied to both. `handlers` go to the bridge.
 */
export function createKeyboard(onKey) {
  let held = {};

  function press({ key, ctrl, alt, shift = false }) {
    onKey({ key, shift, ctrl: Boolean(ctrl || held.ctrl), alt: Boolean(alt || held.alt) });
    if (!Object.values(held).includes('once')) return;
    held = Object.fromEntries(Object.entries(held).filter(([, state]) => state === 'locked'));
    post('modifiers', { held });
  }

  const soft = createSoftKeyboard({
    onKey: press,
    onPaste: (text) => post('pasteRequest', { text }),
  });

  return {
    ...soft,
    handlers: {
      key(message) {
        soft.commit();
        press(message);
      },
      modifiers: (message) => (held = message.held),
      keyboard({ show, label }) {
        soft.input.setAttribute('aria-label', label);
        if (show) soft.show();
        else soft.hide();
      },
    },
  };
}
