import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Row, RowGroup, Section, Spinner } from '@/src/components/kit';
import { useAttention } from '@/src/hooks/useAttention';
import { useOnline } from '@/src/hooks/useOnline';
import MissedCheckRow from './MissedCheckRow';
import ProblemRow from './ProblemRow';

// Few enough to keep the nodes within reach when one cause has broken a hundred guests.
const FIRST_ROWS = 4;
const MORE_ROWS = 20;

export default function NeedsAttention({ resources, status, stale }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { problems, missed, checking } = useAttention(resources, status);
  const [limit, setLimit] = useState(FIRST_ROWS);
  const hidden = problems.length - limit;
  const calm = !checking && problems.length + missed.length === 0;

  return (
    <Section title={t('cluster.attention.title')}>
      <RowGroup>
        {problems.slice(0, limit).map((problem) => (
          <ProblemRow key={`${problem.kind}:${problem.id}`} problem={problem} />
        ))}
        {problems.length > FIRST_ROWS && (
          <ButtonRow>
            {hidden > 0 && (
              <Button
                variant="plain"
                label={
                  hidden > MORE_ROWS
                    ? t('cluster.attention.moreOf', { count: MORE_ROWS, hidden })
                    : t('cluster.attention.more', { count: hidden })
                }
                onPress={() => setLimit(limit + MORE_ROWS)}
              />
            )}
            {limit > FIRST_ROWS && (
              <Button
                variant="plain"
                label={t('cluster.attention.fewer')}
                onPress={() => setLimit(FIRST_ROWS)}
              />
            )}
          </ButtonRow>
        )}
        {missed.map((each) => (
          <MissedCheckRow key={each.check} {...each} />
        ))}
        {checking && (
          <Row
            icon={Search01Icon}
            tone="muted"
            title={t(online ? 'cluster.attention.checking' : 'cluster.attention.waiting')}
            trailing={online && <Spinner tone="muted" />}
          />
        )}
        {calm && (
          <Row
            icon={CheckmarkCircle02Icon}
            tone="good"
            title={t(online && !stale ? 'cluster.attention.calm' : 'cluster.attention.calmEarlier')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
