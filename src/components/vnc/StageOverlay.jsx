import ComputerIcon from '@hugeicons/core-free-icons/ComputerIcon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, Spinner, Text } from '@/src/components/kit';
import { space } from '@/src/theme';

/** What fills the room that the picture leaves. Touches pass through it to the page. */
export default function StageOverlay({ status, view }) {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {status === 'connecting' && <Spinner />}
      {status === 'failed' && !view && <IconTile large icon={ComputerIcon} tone="muted" />}
      {status === 'connected' && view?.roomForHint && (
        <Text
          variant="detail"
          tone="muted"
          centered
          maxFontSizeMultiplier={1.3}
          style={styles.hint}
        >
          {t('console.hint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  hint: { marginTop: 'auto', padding: space.sm },
});
