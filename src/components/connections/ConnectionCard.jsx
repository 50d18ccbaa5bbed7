import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LastKnownHealth from '@/src/components/health/LastKnownHealth';
import {
  Card,
  Divider,
  IconButton,
  IconTile,
  Pill,
  Text,
  Touchable,
  useShouldStack,
} from '@/src/components/kit';
import { shortAddress } from '@/src/domain/address';
import { loginOf } from '@/src/domain/connection';
import { formatAge } from '@/src/domain/format';
import { useReachability } from '@/src/hooks/health/useReachability';
import { useNow } from '@/src/hooks/server/useNow';
import { useConnectionStatuses } from '@/src/stores/connectionStatuses';
import { useSessions } from '@/src/stores/sessions';
import { size, space } from '@/src/theme';

// No status is green, because a server that answers can still have problems.
const TONES = {
  connected: 'accent',
  reachable: 'accent',
  checking: 'muted',
  unknown: 'muted',
  offline: 'muted',
  signInNeeded: 'warning',
  certificate: 'danger',
  unreachable: 'danger',
};

const STATUS_BY_LAST_ERROR = {
  unauthorized: 'signInNeeded',
  certificateChanged: 'certificate',
  certificateUntrusted: 'certificate',
};

function useStatus(connection) {
  const reachability = useReachability(connection);
  const signedIn = useSessions(({ sessions }) => Boolean(sessions[connection.id]));
  const lastContact = useConnectionStatuses((statuses) => statuses[connection.id]);
  if (reachability !== 'reachable') return reachability;
  return STATUS_BY_LAST_ERROR[lastContact] ?? (signedIn ? 'connected' : 'reachable');
}

export default function ConnectionCard({ connection, onOpen, onMenu }) {
  const { t } = useTranslation();
  const { id, name, lastSeenAt } = connection;
  const status = useStatus(connection);
  const stacked = useShouldStack();
  const age = formatAge(Date.parse(lastSeenAt), useNow(15_000));

  return (
    <View>
      <Touchable onPress={onOpen} onLongPress={onMenu}>
        <Card>
          <View style={styles.top}>
            {!stacked && <IconTile icon={ServerStack01Icon} />}
            <View style={styles.words}>
              <Text variant="heading">{name}</Text>
              <Text variant="detail" tone="muted" numberOfLines={2}>
                {shortAddress(connection)}
              </Text>
              <Text variant="detail" tone="muted" numberOfLines={1}>
                {loginOf(connection)}
              </Text>
            </View>
          </View>
          <Divider />
          <LastKnownHealth
            connectionId={id}
            answers={status === 'connected' || status === 'reachable'}
            style={styles.bottom}
          />
          <View style={styles.bottom}>
            <Pill dot tone={TONES[status]} label={t(`connections.status.${status}`)} />
            <Text variant="detail" tone="muted">
              {lastSeenAt ? t('connections.lastSeen', { age }) : t('connections.neverSeen')}
            </Text>
          </View>
        </Card>
      </Touchable>
      <IconButton
        raised
        icon={MoreHorizontalIcon}
        label={t('connections.optionsFor', { name })}
        style={styles.menu}
        onPress={onMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: space.md, paddingRight: size.target + space.sm },
  words: { flex: 1 },
  bottom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  menu: { position: 'absolute', top: space.lg - 2, right: space.lg - 2 },
});
