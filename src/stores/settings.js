import { z } from 'zod';
import { createSavedStore } from './savedStore';

export const REFRESH_CHOICES = [5, 10, 30, 60];

export const useSettings = createSavedStore({
  name: 'settings',
  schema: z.object({
    refreshSec: z.literal(REFRESH_CHOICES),
    tempUnit: z.enum(['C', 'F']),
    theme: z.enum(['blue', 'dark', 'light']),
  }),
  initial: { refreshSec: 10, tempUnit: 'C', theme: 'blue' },
});
