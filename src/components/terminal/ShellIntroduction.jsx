import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/src/components/kit';
import { markIntroduced } from '@/src/stores/resumableShells';
import { radius, space, themedStyles } from '@/src/theme';

const SHOWN_MS = 6000;

/** Says once that shells are resumable. It floats over the last rows, which a new shell leaves empty. */
export default function ShellIntroduction() {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(() => {
    const timer = setTimeout(markIntroduced, SHOWN_MS);
    return () => {
      clearTimeout(timer);
      markIntroduced();
    };
  }, []);

  return (
    <View style={styles.line}>
      <Text role="status" variant="detail" centered maxFontSizeMultiplier={1.3}>
        {t('shells.resumable.introduction')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    bottom: space.xs,
    left: space.sm,
    right: space.sm,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
}));
