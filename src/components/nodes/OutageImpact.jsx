import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Notice, Text } from '@/src/components/kit';
import { space } from '@/src/theme';

const GUEST_KINDS = ['running', 'halted', 'underHa'];

/** What a reboot or shutdown will cost. Beside an open keyboard there is room only for headlines. */
export default function OutageImpact({ action, impact }) {
  const { t } = useTranslation();
  const typing = useKeyboardState(({ isVisible }) => isVisible);
  const { running, unknown, losesQuorum, isEntryNode, nodesLeft, nodeCount } = impact;

  const headlines = [
    (running > 0 || unknown === 0) && t('nodeActions.impact.count', { count: running }),
    unknown > 0 && t('nodeActions.impact.unknown', { count: unknown }),
  ];
  const effects = GUEST_KINDS.filter((kind) => impact[kind] > 0).map((kind) =>
    t(`nodeActions.impact.${kind}`, { count: impact[kind] }),
  );
  const warning = (name) => ({
    title: t(`nodeActions.impact.${name}.title`),
    message:
      !typing && t(`nodeActions.impact.${name}.message`, { context: action, nodesLeft, nodeCount }),
  });

  return (
    <>
      <View style={styles.words}>
        <Text variant="label">{headlines.filter(Boolean).join('\n')}</Text>
        {!typing && (
          <Text tone="muted">{[...effects, t(`nodeActions.${action}.effect`)].join(' ')}</Text>
        )}
      </View>
      {losesQuorum && <Notice tone="danger" {...warning('quorum')} />}
      {isEntryNode !== false && (
        <Notice tone="warning" {...warning(isEntryNode ? 'link' : 'maybeLink')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ words: { gap: space.xs } });
