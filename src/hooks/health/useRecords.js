import { useShallow } from 'zustand/react/shallow';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { selectRecords, useHealthRecords } from '@/src/stores/healthRecords';

/** This connection's part of one list of the health records. */
export const useRecords = (list) =>
  useHealthRecords(useShallow(selectRecords(list, useConnectionId())));
