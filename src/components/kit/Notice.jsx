import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '@/src/theme';
import Card from './Card';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

const icons = { good: CheckmarkCircle02Icon, warning: Alert02Icon, danger: AlertCircleIcon };

/** Says what happened and what to do next. Children are its buttons. */
export default function Notice({
  tone = 'accent',
  icon = icons[tone] ?? InformationCircleIcon,
  busy = false,
  title,
  message,
  children,
}) {
  const { colors } = useTheme();
  useAnnouncement(tone !== 'muted' && (title ?? message));
  return (
    <Card style={[styles.card, { borderColor: `${colors[tone]}59` }]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: `${colors[tone]}12` }]} />
      <View accessible role={tone === 'danger' ? 'alert' : 'status'} style={styles.row}>
        {busy ? <Spinner tone={tone} /> : <Icon icon={icon} tone={tone} />}
        <View style={styles.words}>
          {title ? (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="detail">{message}</Text> : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1, gap: 2 },
});
