import { useEffect } from 'react';
import { setSystemLook } from '@/src/device/systemLook';
import { useTheme } from '@/src/theme';

export default function SystemLook() {
  const { dark, colors } = useTheme();
  useEffect(() => setSystemLook({ dark, background: colors.backdrop }), [dark, colors]);
  return null;
}
