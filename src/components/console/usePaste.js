import { getStringAsync } from 'expo-clipboard';
import { showToast, useSheet } from '@/src/components/kit';
import { preparePaste } from '@/src/console/shared/paste';
import { t } from '@/src/strings';

/** Says why a key or a text did not go to a console. */
export const showRefusal = ({ refused, facts }) =>
  showToast(t(`terminal.refused.${refused}`, facts), 'warning');

/**
 * Checks a paste, and asks first if it has line breaks. Render a PasteSheet with the result.
 * `blocker` is the reason why nothing can be sent now, if there is one.
 */
export function usePaste({ blocker, prepare = preparePaste, onPaste }) {
  const preview = useSheet();
  // The link can drop while the question is open.
  const deliver = (text) => (blocker ? showRefusal({ refused: blocker }) : onPaste(text));

  function offer(pasted) {
    const prepared = prepare(pasted);
    if (prepared.refused) showRefusal(prepared);
    else if (prepared.needsPreview && !blocker) preview.show(prepared.text);
    else deliver(prepared.text);
  }

  return { offer, deliver, preview };
}

export const readClipboard = () => getStringAsync().catch(() => '');
