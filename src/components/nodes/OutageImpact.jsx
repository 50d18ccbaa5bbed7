import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Notice, Text } from '@/src/components/kit';
import { useToday } from '@/src/hooks/server/useFormatTime';
import { space } from '@/src/theme';
import { outageWarnings } from './outageWarnings';

const GUEST_KINDS = ['running', 'halted', 'underHa'];

/** The effects of a reboot or shutdown. Beside an open keyboard there is room only for headlines. */
export default function OutageImpact({ action, impact }) {
  const { t } = useTranslation();
  const today = useToday();
  const typing = useKeyboardState(({ isVisible }) => isVisible);
  const { running, unknown } = impact;

  const headlines = [
    (running > 0 || unknown === 0) && t('nodeActions.impact.count', { count: running }),
    unknown > 0 && t('nodeActions.impact.unknown', { count: unknown }),
  ];
  const effects = GUEST_KINDS.filter((kind) => impact[kind] > 0).map((kind) =>
    t(`nodeActions.impact.${kind}`, { count: impact[kind] }),
  );

  return (
    <>
      <View style={styles.words}>
        <Text variant="label">{headlines.filter(Boolean).join('\n')}</Text>
        {!typing && (
          <Text tone="muted">{[...effects, t(`nodeActions.${action}.effect`)].join(' ')}</Text>
        )}
      </View>
      {outageWarnings(action, { ...impact, today }).map(({ tone, title, message }) => (
        <Notice key={title} tone={tone} title={title} message={!typing && message} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ words: { gap: space.xs } });
