import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/src/components/kit';
import { stateTone } from '@/src/domain/poolHealth';
import { space } from '@/src/theme';
import { formatErrorCount } from './poolWords';
import SplitLine from './SplitLine';
import StackedRow from './StackedRow';

/** A mirror, RAID-Z or device of a pool. Where its `disk` is known, it leads to that. */
export default function MemberRow({ node, member: { name, depth, state, note, errors }, disk }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // ZFS commands take a device's name without its folder.
  const zfsName = name.replace(/^\/dev\/disk\/by-\w+\//, '');
  const title = disk?.devpath ?? zfsName;
  const details = [title !== zfsName && zfsName, note].filter(Boolean);
  const counts = Object.entries(errors).filter(([, count]) => count !== null);

  return (
    <StackedRow
      style={{ paddingLeft: depth * space.lg }}
      onPress={disk && (() => navigation.navigate('Disk', { node, devpath: disk.devpath }))}
    >
      <SplitLine variant="label" text={title}>
        <Text variant="detailStrong" tone={stateTone(state)}>
          {state}
        </Text>
      </SplitLine>
      {details.length > 0 && (
        <Text variant="detail" tone="muted">
          {details.join('\n')}
        </Text>
      )}
      <View style={styles.foot}>
        <View style={styles.counts}>
          {counts.map(([kind, count]) => (
            <Text
              key={kind}
              live
              variant={count > 0 ? 'detailStrong' : 'detail'}
              tone={count > 0 ? 'warning' : 'muted'}
            >
              {t(`storage.zfs.counts.${kind}`, { amount: formatErrorCount(count) })}
            </Text>
          ))}
        </View>
        {disk && <Icon icon={ArrowRight01Icon} tone="muted" size={18} />}
      </View>
    </StackedRow>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'center' },
  counts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
