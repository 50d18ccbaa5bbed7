import { guestStateQuery } from '@/src/actions/guests/guestStateQuery';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';

/** While `enabled`, every screen learns within seconds that this guest has stopped or started. */
export function useGuestStatusWatch(guest, enabled) {
  useServerQuery({ ...guestStateQuery(guest), enabled, notifyOnChangeProps: [] });
}
