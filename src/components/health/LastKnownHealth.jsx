import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import HelpCircleIcon from '@hugeicons/core-free-icons/HelpCircleIcon';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/src/components/kit';
import { formatAge } from '@/src/domain/format';
import { useNow } from '@/src/hooks/server/useNow';
import { useHealthRecords } from '@/src/stores/healthRecords';
import { t } from '@/src/strings';
import { space } from '@/src/theme';
import { severityTones } from './ProblemRow';

const GREEN_FOR_MS = 10 * 60_000;

function describe({ problems, severity, acknowledged, complete }, isCurrent) {
  if (problems > 0)
    return {
      icon: Alert02Icon,
      tone: severityTones[severity],
      label: t('health.summary.problems', { count: problems }),
    };
  if (!complete)
    return { icon: HelpCircleIcon, tone: 'muted', label: t('health.summary.incomplete') };
  return {
    icon: CheckmarkCircle02Icon,
    tone: isCurrent && !acknowledged ? 'good' : 'muted',
    label: acknowledged ? t('health.verdict.nothingNew') : t('health.summary.none'),
  };
}

/** What a connection's Dashboard last showed, with its age. It is green only while it `answers`. */
export default function LastKnownHealth({ connectionId, answers, style }) {
  const now = useNow(15_000);
  const summary = useHealthRecords(({ summaries }) =>
    summaries.find((each) => each.connectionId === connectionId),
  );
  if (!summary) return null;
  const { icon, tone, label } = describe(
    summary,
    answers && Math.abs(now - summary.at) < GREEN_FOR_MS,
  );
  return (
    <View style={style}>
      <View style={styles.verdict}>
        <Icon icon={icon} tone={tone} size={20} />
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant="detail" tone="muted">
        {t('health.summary.checked', { age: formatAge(summary.at, now) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flexShrink: 1 },
});
