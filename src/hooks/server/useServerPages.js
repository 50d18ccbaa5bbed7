import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServerOptions } from './useServerQuery';

/** A useServerQuery in pages, which reads on by itself for as long as `wantsMore(pages)` holds. */
export function useServerPages({ wantsMore, ...description }) {
  const toOptions = useServerOptions();
  const focused = useIsFocused();
  const query = useInfiniteQuery({ ...toOptions(description), subscribed: focused });
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;

  const due = focused && hasNextPage && fetchStatus === 'idle' && !isError && wantsMore(data.pages);
  useEffect(() => {
    if (due) fetchNextPage();
  }, [due, data, fetchNextPage]);
  return query;
}
