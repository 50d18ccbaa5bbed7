import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ButtonRow, Card, Pill, Text } from '@/src/components/kit';
import ConsoleButton from '@/src/components/vnc/ConsoleButton';
import { formatDuration } from '@/src/domain/format';
import { enterCommand } from '@/src/domain/guestCommands';
import { wordFor } from '@/src/strings';
import { LARGE_TEXT, space } from '@/src/theme';
import { describeStatus } from './guestWords';
import NodeCommandButton from './NodeCommandButton';
import PowerButton from './PowerButton';

const haTones = new Map([
  ['error', 'danger'],
  ['fence', 'warning'],
  ['recovery', 'warning'],
]);

/** A guest's status above its power buttons and its console. */
export default function PowerCard({ guest, power }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { progress } = power;
  const { haState, uptime } = guest;
  return (
    <Card>
      <View role="group" aria-label={t('guests.detail.status')} style={styles.facts}>
        <Pill dot {...describeStatus(guest, progress)} />
        {haState && (
          <Pill
            tone={haTones.get(haState)}
            label={wordFor(
              'guests.haStates',
              haState,
              t('guests.detail.haState', { state: haState }),
            )}
          />
        )}
        {uptime > 0 && (
          <Text live variant="detail" tone="muted" style={styles.uptime}>
            {t('guests.detail.uptime', { duration: formatDuration(uptime) })}
          </Text>
        )}
      </View>
      <View style={[styles.buttons, fontScale > LARGE_TEXT && styles.spread]}>
        {power.actions.map((action) => (
          <PowerButton
            key={action}
            action={action}
            busy={Boolean(progress?.phase) && progress.action === action}
            disabled={!power.allows(action)}
            onPress={() => power.request(action)}
          />
        ))}
      </View>
      {power.denied && (
        <Text variant="detail" tone="muted" centered>
          {t('guests.detail.denied')}
        </Text>
      )}
      <ButtonRow>
        <ConsoleButton guest={guest} />
        {guest.type === 'lxc' && guest.status === 'running' && (
          <NodeCommandButton node={guest.node} command={enterCommand(guest)} />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  uptime: { marginLeft: 'auto' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginHorizontal: -6 },
  spread: { columnGap: space.xl },
});
