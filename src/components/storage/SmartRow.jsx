import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill, Text } from '@/src/components/kit';
import { joinFacts, NO_VALUE } from '@/src/domain/format';
import SplitLine from './SplitLine';
import StackedRow from './StackedRow';

/** An ATA attribute, which has an `id`, or a line of an NVMe or SAS report. `tone` marks trouble. */
export default function SmartRow({ entry: { id, name, raw, value, worst, threshold }, tone }) {
  const { t } = useTranslation();
  const levels = {
    value: value ?? NO_VALUE,
    worst: worst ?? NO_VALUE,
    threshold: threshold ?? NO_VALUE,
  };
  return (
    <StackedRow>
      <SplitLine variant={id || tone || !raw ? 'label' : 'body'} tone={tone} text={name}>
        {tone && <Pill label={t(`storage.smart.marks.${tone}`)} tone={tone} />}
        {raw && (
          <Text live tone={tone} style={styles.raw}>
            {raw}
          </Text>
        )}
      </SplitLine>
      {id && (
        <Text variant="detail" tone="muted">
          {joinFacts(`#${id}`, t('storage.smart.levels', levels))}
        </Text>
      )}
    </StackedRow>
  );
}

const styles = StyleSheet.create({ raw: { maxWidth: '100%' } });
