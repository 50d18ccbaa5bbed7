import { z } from 'zod';
import { createSavedStore } from '@/src/device/savedStore';

export const SETTING_CHOICES = {
  refreshSec: [5, 10, 30, 60],
  tempUnit: ['C', 'F'],
  lockAfterSec: [0, 60, 300, 900, 'off'],
  theme: ['blue', 'dark', 'light', 'system'],
};

export const useSettings = createSavedStore({
  name: 'settings',
  schema: z.object({
    refreshSec: z.literal(SETTING_CHOICES.refreshSec),
    tempUnit: z.literal(SETTING_CHOICES.tempUnit),
    autoTemperatures: z.boolean(),
    lockAfterSec: z.literal(SETTING_CHOICES.lockAfterSec),
    theme: z.literal(SETTING_CHOICES.theme),
  }),
  initial: {
    refreshSec: 10,
    tempUnit: 'C',
    autoTemperatures: false,
    lockAfterSec: 60,
    theme: 'blue',
  },
});
