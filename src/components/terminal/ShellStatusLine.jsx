import { StyleSheet, View } from 'react-native';
import { shellStatus } from '@/src/components/console/shellLooks';
import { Text, useAnnouncement } from '@/src/components/kit';
import { joinFacts } from '@/src/domain/format';
import { selectConnection, useConnections } from '@/src/stores/connections';
import { space } from '@/src/theme';

const small = { variant: 'detail', tone: 'muted', numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** Names the connection too, since nodes of different clusters are often both called "pve". */
export default function ShellStatusLine({ shell }) {
  const connection = useConnections(selectConnection(shell.connectionId));
  useAnnouncement(shellStatus(shell));
  return (
    <View style={styles.line}>
      <Text role="status" style={styles.status} {...small}>
        {shellStatus(shell)}
      </Text>
      <Text role="heading" aria-level={1} ellipsizeMode="middle" style={styles.place} {...small}>
        {joinFacts(connection?.name, shell.size && `${shell.size.cols}×${shell.size.rows}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.lg,
    paddingHorizontal: space.lg,
  },
  status: { flexShrink: 0 },
  place: { flexShrink: 1, maxWidth: 200 },
});
