import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, useSheet } from '@/src/components/kit';
import { ErrorShownAbove } from '@/src/components/server/QueryView';
import { joinFacts } from '@/src/domain/format';
import { summaryOf } from '@/src/domain/health/report';
import { useIsOutdated } from '@/src/hooks/server/useIsOutdated';
import { useNow } from '@/src/hooks/server/useNow';
import { useOnline } from '@/src/hooks/server/useOnline';
import ChecksSheet from './ChecksSheet';
import { listChecks } from './listNames';

// The longest refresh interval plus a timeout.
const CURRENT_FOR_MS = 75_000;

/** Says that no check found a problem: in the present tense only while the data is current. */
export default function CalmRow({ report }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const online = useOnline();
  const failing = useContext(ErrorShownAbove);
  const { results, facts, outdated } = report;
  const isGreyed = useIsOutdated(facts.listedAt);
  const isRecent = Math.abs(useNow() - facts.listedAt) < CURRENT_FOR_MS && !isGreyed;
  const current = online && !failing && !outdated && isRecent;
  const titles = summaryOf(report).acknowledged
    ? {
        now: t('health.verdict.nothingNew'),
        earlier: t('health.verdict.nothingNewEarlier'),
        tone: 'accent',
      }
    : { now: t('health.verdict.well'), earlier: t('health.verdict.earlier'), tone: 'good' };
  const checked = results.filter(({ state }) => state === 'checked').map(({ name }) => name);
  const unread = facts.disks.filter(({ readAt }) => !readAt).length;

  return (
    <>
      <Row
        icon={CheckmarkCircle02Icon}
        tone={current ? titles.tone : 'muted'}
        title={current ? titles.now : titles.earlier}
        subtitle={joinFacts(
          t('health.verdict.checked', { checks: listChecks(checked, 5) }),
          unread > 0 && t('health.verdict.unreadDisks', { count: unread }),
        )}
        lines={0}
        onPress={() => sheet.show()}
      />
      <ChecksSheet report={report} {...sheet.props} />
    </>
  );
}
