import { z } from 'zod';
import { createSavedStore } from '@/src/device/savedStore';

export const SETTING_CHOICES = {
  refreshSec: [5, 10, 30, 60],
  tempUnit: ['C', 'F'],
  theme: ['blue', 'dark', 'light', 'system'],
};

export const useSettings = createSavedStore({
  name: 'settings',
  schema: z.object({
    refreshSec: z.literal(SETTING_CHOICES.refreshSec),
    tempUnit: z.literal(SETTING_CHOICES.tempUnit),
    theme: z.literal(SETTING_CHOICES.theme),
  }),
  initial: { refreshSec: 10, tempUnit: 'C', theme: 'blue' },
});
