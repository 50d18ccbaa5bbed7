import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast, useSheet } from '@/src/components/kit';
import { preparePaste } from '@/src/console/shared/paste';

/** The one way that text reaches a console in bulk. Render a PasteSheet with the result. */
export function usePaste(deliver, prepare = preparePaste) {
  const { t } = useTranslation();
  const preview = useSheet();

  /** Returns whether the text went at once. */
  function offer(pasted) {
    const { refused, facts, text, needsPreview } = prepare(pasted);
    if (refused) showToast(t(`terminal.paste.${refused}`, facts), 'warning');
    else if (needsPreview) preview.show(text);
    else deliver(text);
    return !refused && !needsPreview;
  }

  return {
    offer,
    deliver,
    preview,
    fromClipboard: async () => offer(await getStringAsync().catch(() => '')),
  };
}
