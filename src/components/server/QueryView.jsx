import { Greyed } from '@/src/components/kit';
import QueryFallback from './QueryFallback';
import StaleNotice from './StaleNotice';

/** Draws `children(data)`, or the loading, offline, failed or stale state of the query. */
export default function QueryView({ query, children, ...fallback }) {
  if (query.data === undefined) return <QueryFallback query={query} {...fallback} />;
  return (
    <>
      {query.isError && <StaleNotice query={query} />}
      <Greyed when={query.isError}>{children(query.data)}</Greyed>
    </>
  );
}
