import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import { StyleSheet, View } from 'react-native';
import { readCpuTemperature } from '@/src/actions/nodes/readCpuTemperature';
import { Text, useAnnouncement, ValueRow } from '@/src/components/kit';
import { describeError } from '@/src/components/server/describeError';
import { formatAge } from '@/src/domain/format';
import { formatTemperature, temperatureTone } from '@/src/domain/temperature';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { useCpuTemperature } from '@/src/hooks/nodes/useCpuTemperature';
import { useNow } from '@/src/hooks/server/useNow';
import { useSettings } from '@/src/stores/settings';
import { t } from '@/src/strings';

function whyNotRead(error) {
  const obstacle = error.obstacle ?? error.consoleBlocker;
  if (obstacle) return t(`temperature.obstacles.${obstacle}`, { detail: error.detail });
  return t('temperature.notRead', { reason: describeError(error).title });
}

/** A node's CPU temperature. Where the node reports none by itself, a tap reads its sensors. */
export default function TemperatureRow({ node }) {
  const connectionId = useConnectionId();
  const { celsius, live, reading, readAt, error } = useCpuTemperature(node);
  const unit = useSettings(({ tempUnit }) => tempUnit);
  const age = formatAge(readAt, useNow());
  const problem = error && whyNotRead(error);
  useAnnouncement(problem);

  return (
    <View>
      <ValueRow
        label={t('temperature.label')}
        value={reading ? t('temperature.reading') : formatTemperature(celsius, unit)}
        tone={reading ? 'muted' : temperatureTone(celsius)}
        {...(!live && {
          icon: RefreshIcon,
          onPress: () => readCpuTemperature(connectionId, node.name),
        })}
      />
      {!live && (
        <View style={styles.notes}>
          {(Boolean(readAt) || !problem) && (
            <Text variant="detail" tone="muted">
              {readAt ? t('temperature.age', { age }) : t('temperature.tapToRead')}
            </Text>
          )}
          {problem && (
            <Text role="alert" variant="detail" tone="warning">
              {problem}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { marginTop: -6, paddingBottom: 10, gap: 2 } });
