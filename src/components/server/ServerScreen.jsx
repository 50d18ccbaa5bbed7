import { useNavigation } from '@react-navigation/native';
import { Greyed, Screen } from '@/src/components/kit';
import { useOnline } from '@/src/hooks/useOnline';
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
  return (
    <Screen
      onBack={() => navigation.goBack()}
      actions={
        <>
          {onRefresh && <RefreshButton onRefresh={onRefresh} />}
          {actions}
        </>
      }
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
