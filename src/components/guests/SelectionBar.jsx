import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FloatingBar, Text } from '@/src/components/kit';
import { useConnection } from '@/src/hooks/connections/useConnection';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import { useLacksPrivilege } from '@/src/hooks/server/useLacksPrivilege';
import { canRebootGuests } from '@/src/proxmox/guestPower';
import { space } from '@/src/theme';
import PowerButton from './PowerButton';

/** The power buttons for the selected guests. */
export default function SelectionBar({ onAsk }) {
  const { t } = useTranslation();
  const reachable = !useActionBlock();
  const denied = useLacksPrivilege()('VM.PowerMgmt');
  const actions = ['start', 'shutdown', canRebootGuests(useConnection()) && 'reboot', 'stop'];
  const { bottom } = useSafeAreaInsets();
  const marginBottom = useContext(BottomTabBarHeightContext) ? 0 : bottom + space.md;
  return (
    <FloatingBar
      role="toolbar"
      aria-label={t('guests.selection.actions')}
      style={[styles.bar, { marginBottom }]}
    >
      {denied ? (
        <Text variant="detail" tone="muted" centered>
          {t('guests.detail.denied')}
        </Text>
      ) : (
        actions
          .filter(Boolean)
          .map((action) => (
            <PowerButton
              key={action}
              action={action}
              disabled={!reachable}
              onPress={() => onAsk(action)}
            />
          ))
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginTop: space.sm,
    padding: space.md,
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.sm,
  },
});
