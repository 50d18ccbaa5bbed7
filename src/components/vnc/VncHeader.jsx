import ArrowLeft02Icon from '@hugeicons/core-free-icons/ArrowLeft02Icon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shellStatus, shellTone } from '@/src/components/console/shellLooks';
import { useRotateItem } from '@/src/components/console/useRotateItem';
import { Dot, FloatingBar, Header, IconButton, Text, useAnnouncement } from '@/src/components/kit';
import { joinFacts } from '@/src/domain/format';
import { t } from '@/src/strings';
import { space } from '@/src/theme';
import VncActions from './VncActions';

const describeLink = (status) =>
  status === 'reconnecting'
    ? { label: t('console.reconnecting.status'), tone: 'warning' }
    : { label: shellStatus({ status }), tone: shellTone({ status }) };

/** In landscape it stands `upright` beside the picture, which needs the height. */
export default function VncHeader({ name, status, view, upright, onFit, onReconnect }) {
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  const { label, tone } = describeLink(status);
  useAnnouncement(label);
  const menuItems = [
    useRotateItem(),
    onReconnect && { icon: RefreshIcon, label: t('shells.reconnect'), onPress: onReconnect },
  ];
  const actions = <VncActions name={name} menuItems={menuItems} onFit={view?.zoomed && onFit} />;

  if (upright) {
    return (
      <FloatingBar style={styles.rail}>
        <IconButton icon={ArrowLeft02Icon} label={t('common.back')} onPress={goBack} />
        <View
          accessible
          role="heading"
          aria-level={1}
          aria-label={joinFacts(name, label)}
          style={styles.status}
        >
          <Dot tone={tone} />
        </View>
        {actions}
      </FloatingBar>
    );
  }

  const showsSize = status === 'connected' && view && !view.zoomed;
  const subtitle = (
    <Text role="status" variant="detail" tone="muted" maxFontSizeMultiplier={1.4}>
      {joinFacts(label, showsSize && `${view.width}×${view.height}`)}
    </Text>
  );
  return (
    <View style={styles.top}>
      <Header title={name} subtitle={subtitle} actions={actions} onBack={goBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { marginHorizontal: space.sm },
  rail: { flexDirection: 'column', alignSelf: 'flex-start', marginLeft: space.sm },
  status: { padding: space.sm },
});
