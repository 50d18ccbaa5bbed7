import { useState } from 'react';

/** A query's error. Without data, TanStack forgets it during each new try, and a notice would blink. */
export function useLastingError({ data, error: present, errorUpdateCount }) {
  const [last, setLast] = useState(null);
  const error = present ?? (data === undefined && errorUpdateCount > 0 ? last : null);
  if (error !== last) setLast(error);
  return error;
}
