import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useState } from 'react';
import { ProxmoxError } from '@/src/proxmox/errors';
import { useServerOptions } from './useServerQuery';

// Phones open only a few connections to a server, and the screen's own requests need a free one.
const LANES = 3;

const outcomes = (queries) =>
  queries.map(({ data, error, isPending, isFetching, dataUpdatedAt, errorUpdatedAt }) => ({
    data,
    error,
    isPending,
    isFetching,
    readAt: Math.max(dataUpdatedAt, errorUpdatedAt),
  }));

/**
 * One unpolled read for each subject, a few at a time. `describe(subject)` gives what
 * useServerQuery takes. Each subject comes back with the state of its query.
 * One marked `onlyCached` is not read, and comes back with nothing but its earlier data.
 */
export function useBackgroundReads(subjects, describe) {
  const toOptions = useServerOptions();
  const [inLane] = useState(() => pLimit(LANES));

  const queries = subjects.map(describe).map(({ read, ...description }, index) =>
    toOptions({
      enabled: !subjects[index].onlyCached,
      ...description,
      read: (client, { signal }) =>
        inLane(() => {
          if (signal.aborted) throw new ProxmoxError('cancelled');
          return read(client);
        }),
    }),
  );
  const results = useQueries({ queries, combine: outcomes, subscribed: useIsFocused() });
  return subjects.map((subject, index) => ({
    ...subject,
    ...(subject.onlyCached ? { data: results[index].data } : results[index]),
  }));
}
