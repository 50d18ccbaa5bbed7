import { HugeiconsIcon } from '@hugeicons/react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/src/theme';

export default memo(function Icon({ icon, size = 20, tone = 'text' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <HugeiconsIcon icon={icon} size={size} color={colors[tone]} strokeWidth={1.5} />
    </View>
  );
});
