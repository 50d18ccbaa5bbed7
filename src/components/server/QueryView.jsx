import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Greyed, Notice } from '@/src/components/kit';
import QueryFallback from './QueryFallback';
import StaleNotice from './StaleNotice';

// When the link drops every query goes stale, and one notice says it for all.
export const AlreadyTold = createContext(false);

/** Draws `children(data)`, or the loading, offline, failed or stale state of the query. */
export default function QueryView({ query, children, ...fallback }) {
  const { t } = useTranslation();
  const told = useContext(AlreadyTold);
  if (query.data === undefined) {
    if (told) return <Notice tone="muted" message={t('common.notLoaded')} />;
    return <QueryFallback query={query} {...fallback} />;
  }
  return (
    <AlreadyTold value={told || query.isError}>
      {query.isError && !told && <StaleNotice query={query} />}
      <Greyed when={query.isError}>{children(query.data)}</Greyed>
    </AlreadyTold>
  );
}
