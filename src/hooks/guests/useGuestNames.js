import { useResources } from '@/src/hooks/cluster/useResources';

const NONE = {};

const select = ({ guests, templates }) =>
  Object.fromEntries([...guests, ...templates].map(({ vmid, name }) => [vmid, name]));

/** Each guest's name by its ID. The object stays the same for as long as the names do. */
export const useGuestNames = () => useResources(select).data ?? NONE;
