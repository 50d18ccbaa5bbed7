import DatabaseSyncIcon from '@hugeicons/core-free-icons/DatabaseSyncIcon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Meter, Row } from '@/src/components/kit';
import { formatBytes, formatDuration, formatPercent, joinFacts } from '@/src/domain/format';
import { isUnfinished, scanTime, scanTitle } from './poolWords';

function toneOf(scan) {
  if (scan?.errors > 0) return 'danger';
  return { running: 'accent', finished: 'good' }[scan?.phase] ?? 'muted';
}

/** The pool's present or last scrub or resilver. */
export default function ScanCard({ name, scan }) {
  const { t } = useTranslation();
  const outcome = joinFacts(
    Number.isFinite(scan?.errors) && t('storage.scan.errors', { count: scan.errors }),
    scan?.repaired > 0 && t('storage.scan.repaired', { size: formatBytes(scan.repaired) }),
  );
  const lines = scan ? [scanTime(scan), outcome] : [t('storage.scan.neverDetail', { name })];

  return (
    <Card>
      <Row
        icon={DatabaseSyncIcon}
        tone={toneOf(scan)}
        lines={0}
        title={scanTitle(scan)}
        subtitle={lines.filter(Boolean).join('\n')}
        style={styles.head}
      />
      {isUnfinished(scan) && (
        <Meter
          tone="accent"
          label={
            scan.secondsLeft
              ? t('storage.scan.left', { duration: formatDuration(scan.secondsLeft) })
              : t('storage.scan.progress')
          }
          value={formatPercent(scan.done)}
          fraction={scan.done}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ head: { minHeight: 0, paddingVertical: 0 } });
