import { z } from 'zod';
import { createSavedStore } from '@/src/device/savedStore';

export const FONT_SIZE_RANGE = [7, 28];

export const useTerminalOptions = createSavedStore({
  name: 'terminal',
  schema: z.object({
    fontSize: z.int().min(FONT_SIZE_RANGE[0]).max(FONT_SIZE_RANGE[1]),
    keepAwake: z.boolean(),
  }),
  initial: { fontSize: 12, keepAwake: true },
});
