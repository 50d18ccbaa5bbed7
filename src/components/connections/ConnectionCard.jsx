import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
import { useNow } from '@/src/hooks/server/useNow';
import { useConnectionStatuses } from '@/src/stores/connectionStatuses';
import { useSessions } from '@/src/stores/sessions';
import { size, space } from '@/src/theme';

const CHECK_CERTIFICATE = ['certificate', 'danger'];
const STATUS_BY_RESULT = {
  ok: ['reachable', 'good'],
  unauthorized: ['signInNeeded', 'warning'],
  certificateChanged: CHECK_CERTIFICATE,
  certificateUntrusted: CHECK_CERTIFICATE,
};

function useStatus(id) {
  const signedIn = useSessions(({ sessions }) => Boolean(sessions[id]));
  const result = useConnectionStatuses((results) => results[id]);
  if (signedIn && (result ?? 'ok') === 'ok') return ['connected', 'good'];
  if (!result) return ['idle', 'muted'];
  return STATUS_BY_RESULT[result] ?? ['unreachable', 'danger'];
}

export default function ConnectionCard({ connection, onOpen, onMenu }) {
  const { t } = useTranslation();
  const { id, name, lastSeenAt } = connection;
  const [status, tone] = useStatus(id);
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
          <View style={styles.bottom}>
            <Pill dot tone={tone} label={t(`connections.status.${status}`)} />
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
