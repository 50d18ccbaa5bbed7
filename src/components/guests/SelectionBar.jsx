import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  FloatingBar,
  MenuSheet,
  Text,
  useIsShortScreen,
  useSheet,
  useShouldStack,
} from '@/src/components/kit';
import { useConnection } from '@/src/hooks/connections/useConnection';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import { useLacksPrivilege } from '@/src/hooks/server/useLacksPrivilege';
import { canRebootGuests } from '@/src/proxmox/guestPower';
import { space } from '@/src/theme';
import { actionLooks } from './guestLooks';
import PowerButton from './PowerButton';

/** One button in place of four, where those would leave no room for the list. */
function ActionsMenu({ actions, disabled, onAsk }) {
  const { t } = useTranslation();
  const menu = useSheet();
  const items = actions.map((action) => ({
    ...actionLooks[action],
    label: t(`guests.actions.${action}.label`),
    onPress: () => onAsk(action),
  }));
  return (
    <>
      <Button
        label={t('guests.selection.actions')}
        disabled={disabled}
        onPress={() => menu.show()}
      />
      <MenuSheet title={t('guests.selection.actions')} items={items} {...menu.props} />
    </>
  );
}

/** The power buttons for the selected guests. */
export default function SelectionBar({ onAsk }) {
  const { t } = useTranslation();
  const blocked = Boolean(useActionBlock());
  const denied = useLacksPrivilege()('VM.PowerMgmt');
  const actions = [
    'start',
    'shutdown',
    canRebootGuests(useConnection()) && 'reboot',
    'stop',
  ].filter(Boolean);
  const [stacked, short] = [useShouldStack(), useIsShortScreen()];
  const { bottom } = useSafeAreaInsets();
  const marginBottom = useContext(BottomTabBarHeightContext) ? 0 : bottom + space.md;
  const disabled = blocked || denied;
  return (
    <View style={[styles.frame, { marginBottom }]}>
      {denied && (
        <Text variant="detail" centered>
          {t('guests.detail.denied')}
        </Text>
      )}
      {stacked || short ? (
        <ActionsMenu actions={actions} disabled={disabled} onAsk={onAsk} />
      ) : (
        <FloatingBar style={styles.bar}>
          {actions.map((action) => (
            <PowerButton
              key={action}
              action={action}
              disabled={disabled}
              onPress={() => onAsk(action)}
            />
          ))}
        </FloatingBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: space.sm, gap: space.sm },
  bar: { padding: space.md },
});
