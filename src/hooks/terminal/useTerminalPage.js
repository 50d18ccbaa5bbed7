import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pageBridge } from '@/src/actions/terminal/pageBridge';
import { useShells } from '@/src/stores/shells';
import { FONT_SIZE_RANGE, useTerminalOptions } from '@/src/stores/terminalOptions';
import { useTheme } from '@/src/theme';
import { terminalColors } from '@/src/theme/terminalColors';

/**
 * Keeps the terminal page in step with the shells, the theme and the options.
 * Gives the page's `onMessage`; messages that are about no one shell go to `handlers`, by type.
 */
export function useTerminalPage(page, handlers) {
  const { t } = useTranslation();
  const theme = useTheme();
  const fontSize = useTerminalOptions((options) => options.fontSize);
  const shownId = useShells(({ visible, activeId }) => (visible ? activeId : null));
  // A new object for each page that loads, since one may follow another unannounced.
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    if (!loaded) return;
    const skippedNote = t('shells.notes.skipped');
    page.current.send({
      type: 'look',
      look: { ...terminalColors(theme), fontSize, fontSizeRange: FONT_SIZE_RANGE, skippedNote },
    });
  }, [page, loaded, theme, fontSize, t]);

  useEffect(() => {
    if (!loaded) return undefined;
    pageBridge.setPage(page.current.send);
    return () => pageBridge.setPage();
  }, [page, loaded]);

  useEffect(() => {
    if (loaded) page.current.send({ type: 'show', id: shownId });
  }, [page, loaded, shownId]);

  return (message) => {
    if (message.type === 'ready' || message.type === 'lost') {
      pageBridge.setPage();
      setLoaded(message.type === 'ready' ? {} : null);
    }
    if ('id' in message) pageBridge.receive(message);
    else handlers[message.type]?.(message);
  };
}
