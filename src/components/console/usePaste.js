import { getStringAsync } from 'expo-clipboard';
import { showToast, useSheet } from '@/src/components/kit';
import { preparePaste } from '@/src/console/shared/paste';
import { t } from '@/src/strings';

/** Says why a key or a text did not go to a console. */
export const showRefusal = ({ refused, facts }) =>
  showToast(t(`terminal.refused.${refused}`, facts), 'warning');

/** Checks a paste, and asks first if it has line breaks. Render a PasteSheet with the result. */
export function usePaste({ connected, prepare = preparePaste, onPaste }) {
  const preview = useSheet();
  // The link can drop while the question is open.
  const deliver = (text) => (connected ? onPaste(text) : showRefusal({ refused: 'notConnected' }));

  function offer(pasted) {
    const prepared = prepare(pasted);
    if (prepared.refused) showRefusal(prepared);
    else if (prepared.needsPreview && connected) preview.show(prepared.text);
    else deliver(prepared.text);
  }

  return { offer, deliver, preview };
}

export const readClipboard = () => getStringAsync().catch(() => '');
