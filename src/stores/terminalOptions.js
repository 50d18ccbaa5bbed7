import { z } from 'zod';
import { KEY_CHOICES } from '@/src/console/shared/keyLayouts';
import { createSavedStore } from '@/src/device/savedStore';

export const FONT_SIZE_RANGE = [7, 28];

const keyName = z.literal(Object.values(KEY_CHOICES).flat());

export const useTerminalOptions = createSavedStore({
  name: 'terminal',
  schema: z.object({
    fontSize: z.int().min(FONT_SIZE_RANGE[0]).max(FONT_SIZE_RANGE[1]),
    keepAwake: z.boolean(),
    changedKeys: z.record(z.string(), z.object({ tap: keyName, swipe: keyName.optional() })),
  }),
  initial: { fontSize: 12, keepAwake: true, changedKeys: {} },
});

export const changeKey = ({ place, tap, swipe }) =>
  useTerminalOptions.save(({ changedKeys }) => ({
    changedKeys: { ...changedKeys, [place]: { tap, swipe } },
  }));

export const resetKeys = () => useTerminalOptions.save({ changedKeys: {} });
