import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { Greyed, Screen } from '@/src/components/kit';
import { useOnline } from '@/src/hooks/server/useOnline';
import OfflineBanner from './OfflineBanner';
import RefreshButton from './RefreshButton';

/** A Screen of server data: it has a back button, and offline it greys out and gives the data's age. */
export default function ServerScreen({
  updatedAt,
  onRefresh,
  actions,
  pinned,
  children,
  ...header
}) {
  const navigation = useNavigation();
  const online = useOnline();
  // Kept steady, so that typing in a search field does not redraw the header.
  const goBack = useCallback(() => navigation.goBack(), [navigation]);
  const allActions = useMemo(
    () => (
      <>
        {onRefresh && <RefreshButton onRefresh={onRefresh} />}
        {actions}
      </>
    ),
    [onRefresh, actions],
  );

  return (
    <Screen
      onBack={goBack}
      actions={allActions}
      pinned={
        <>
          {!online && <OfflineBanner updatedAt={updatedAt} />}
          {pinned}
        </>
      }
      {...header}
    >
      <Greyed when={!online}>{children}</Greyed>
    </Screen>
  );
}
