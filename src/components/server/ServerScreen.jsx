import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import UpdatedAge from '@/src/components/cluster/UpdatedAge';
import { Greyed, Screen } from '@/src/components/kit';
import { useIsOutdated } from '@/src/hooks/server/useIsOutdated';
import { useOnline } from '@/src/hooks/server/useOnline';
import OfflineBanner from './OfflineBanner';
import RefreshButton from './RefreshButton';
import { createScreenFailures, ScreenFailures } from './useIsToldAbove';

/** A Screen of server data: it has a back button. Old data is greyed out, and its age is given. */
export default function ServerScreen({
  updatedAt,
  onRefresh,
  actions,
  pinned,
  subtitle,
  children,
  ...header
}) {
  const navigation = useNavigation();
  const [failures] = useState(createScreenFailures);
  const online = useOnline();
  const outdated = useIsOutdated(updatedAt);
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
      subtitle={outdated ? <UpdatedAge at={updatedAt} /> : subtitle}
      actions={allActions}
      pinned={
        <>
          {!online && <OfflineBanner updatedAt={updatedAt} />}
          {pinned}
        </>
      }
      {...header}
    >
      <ScreenFailures value={failures}>
        <Greyed when={!online || outdated}>{children}</Greyed>
      </ScreenFailures>
    </Screen>
  );
}
