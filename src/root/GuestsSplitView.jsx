import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import GuestDetail from '@/src/components/guests/GuestDetail';
import GuestList from '@/src/components/guests/GuestList';
import NoGuestChosen from '@/src/components/guests/NoGuestChosen';
import { PaneWidth } from '@/src/components/kit';
import { useOpenGuest } from '@/src/hooks/guests/useOpenGuest';
import { size, themedStyles } from '@/src/theme';

const LIST_WIDTH = 384;

/** Every guest of the cluster. On a wide screen the chosen one opens beside the list. */
export default function GuestsSplitView({ route }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const wide = width >= size.page;
  const openGuest = useOpenGuest();
  const [vmid, setVmid] = useState(null);
  const choose = useCallback((chosen) => {
    Keyboard.dismiss();
    setVmid(chosen);
  }, []);

  // When the phone is turned upright, it keeps showing the guest that was open.
  useFocusEffect(
    useCallback(() => {
      if (wide || !vmid) return;
      setVmid(null);
      openGuest(vmid);
    }, [wide, vmid, openGuest]),
  );

  return (
    <View style={styles.panes}>
      <SafeAreaInsetsContext value={wide ? { ...insets, right: 0 } : insets}>
        <View style={wide ? { width: LIST_WIDTH + insets.left } : styles.fill}>
          <PaneWidth value={wide ? LIST_WIDTH : width}>
            <GuestList
              focusSearch={route.params?.search}
              openVmid={wide ? vmid : null}
              onOpen={wide ? choose : openGuest}
            />
          </PaneWidth>
        </View>
      </SafeAreaInsetsContext>
      {wide && (
        <SafeAreaInsetsContext value={{ ...insets, left: 0 }}>
          <PaneWidth value={width - LIST_WIDTH}>
            {vmid ? <GuestDetail vmid={vmid} onBack={null} /> : <NoGuestChosen />}
          </PaneWidth>
        </SafeAreaInsetsContext>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', gap: 1, backgroundColor: colors.outline },
  fill: { flex: 1 },
}));
