import HardDriveIcon from '@hugeicons/core-free-icons/HardDriveIcon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from '@/src/components/kit';
import TemperatureText from '@/src/components/nodes/TemperatureText';
import { formatDecimalBytes, joinFacts } from '@/src/domain/format';
import { describeDiskConcern, diskTypeName, healthLook } from './diskWords';
import SplitLine from './SplitLine';
import StackedRow from './StackedRow';

export default function DiskRow({ node, disk }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { devpath, model, type, size, concerns, error } = disk;
  // A disk that has stopped answering must not keep showing its earlier PASSED.
  const smart = error ? undefined : disk.smart;
  const health = smart
    ? healthLook(smart, concerns)
    : { label: t(error ? 'storage.disks.unread' : 'storage.disks.reading'), tone: 'muted' };
  const [worst] = concerns;

  return (
    <StackedRow
      icon={HardDriveIcon}
      tone={worst?.tone}
      onPress={() => navigation.navigate('Disk', { node, devpath })}
    >
      <SplitLine variant="label" text={devpath}>
        <Text variant="detailStrong" tone={health.tone}>
          {health.label}
        </Text>
      </SplitLine>
      <SplitLine text={joinFacts(model, diskTypeName(type), formatDecimalBytes(size))}>
        <TemperatureText celsius={smart?.tempC} />
      </SplitLine>
      {worst && (
        <Text variant="detailStrong" tone={worst.tone}>
          {describeDiskConcern(worst)}
        </Text>
      )}
    </StackedRow>
  );
}
