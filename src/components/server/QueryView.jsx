import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Greyed, Notice } from '@/src/components/kit';
import { useLastingError } from '@/src/hooks/server/useLastingError';
import QueryFallback from './QueryFallback';
import StaleNotice from './StaleNotice';
import { useIsToldAbove } from './useIsToldAbove';

// When the network drops every query goes stale, and one notice says it for all.
export const ErrorShownAbove = createContext(false);

/** Draws `children(data)`, or the loading, offline, failed or stale state of the query. */
export default function QueryView({ query, children, ...fallback }) {
  const { t } = useTranslation();
  const shownAround = useContext(ErrorShownAbove);
  const error = useLastingError(query);
  const errorShown = useIsToldAbove(shownAround ? null : error) || shownAround;
  if (query.data === undefined) {
    if (errorShown) return <Notice tone="muted" message={t('common.notLoaded')} />;
    return <QueryFallback query={query} {...fallback} />;
  }
  return (
    <ErrorShownAbove value={errorShown || query.isError}>
      {query.isError && !errorShown && <StaleNotice query={query} />}
      <Greyed when={query.isError}>{children(query.data)}</Greyed>
    </ErrorShownAbove>
  );
}
