import { useEffect } from 'react';
import { setSystemLook } from '@/src/device/systemLook';
import { useSettings } from '@/src/stores/settings';
import { useTheme } from '@/src/theme';

export default function SystemLook() {
  const { dark, colors } = useTheme();
  const followsPhone = useSettings(({ theme }) => theme === 'system');
  useEffect(
    () => setSystemLook({ followsPhone, dark, background: colors.backdrop }),
    [followsPhone, dark, colors],
  );
  return null;
}
