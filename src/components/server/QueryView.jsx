import { createContext, useContext } from 'react';
import { Greyed } from '@/src/components/kit';
import QueryFallback from './QueryFallback';
import StaleNotice from './StaleNotice';

// When the link drops every query goes stale, and one notice says it for all.
const AlreadyTold = createContext(false);

/** Draws `children(data)`, or the loading, offline, failed or stale state of the query. */
export default function QueryView({ query, children, ...fallback }) {
  const told = useContext(AlreadyTold);
  if (query.data === undefined) return <QueryFallback query={query} {...fallback} />;
  return (
    <AlreadyTold value={told || query.isError}>
      {query.isError && !told && <StaleNotice query={query} />}
      <Greyed when={query.isError}>{children(query.data)}</Greyed>
    </AlreadyTold>
  );
}
