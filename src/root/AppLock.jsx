import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BehindLock } from '@/src/components/kit';
import LockCover from '@/src/components/lock/LockCover';
import { hideFromAppSwitcher } from '@/src/device/appSwitcher';
import LockScreen from '@/src/screens/LockScreen';
import { selectHidden, selectLocked, useAppLock } from '@/src/stores/appLock';

/**
 * The app is first mounted after the first unlock, so nothing runs before it. From then on it stays
 * mounted behind the lock, and keeps its shells, forms and half-finished sign-ins.
 */
export default function AppLock({ children }) {
  const enabled = useAppLock((lock) => lock.enabled);
  const hidden = useAppLock(selectHidden);
  const locked = useAppLock(selectLocked);
  const [mounted, setMounted] = useState(false);
  if (!hidden && !mounted) setMounted(true);

  useEffect(() => (enabled ? hideFromAppSwitcher() : undefined), [enabled]);

  return (
    <>
      <View aria-hidden={hidden} inert={locked} collapsable={false} style={styles.fill}>
        <BehindLock value={locked}>{mounted && children}</BehindLock>
      </View>
      {/* Also beneath the lock screen, whose window takes a moment to open. */}
      {hidden && <LockCover aria-hidden />}
      {locked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
