import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, RowGroup, Section } from '@/src/components/kit';
import { ErrorShownAbove } from '@/src/components/server/QueryView';
import { useAttention } from '@/src/hooks/health/useAttention';
import CalmRow from './CalmRow';
import CheckingRow from './CheckingRow';
import MissedCheckRow from './MissedCheckRow';
import ProblemRow from './ProblemRow';

// Few enough to keep the nodes within reach when one cause has broken a hundred guests.
const FIRST_ROWS = 4;
const MORE_ROWS = 20;

export default function NeedsAttention({ resources, status }) {
  const { t } = useTranslation();
  const { problems, missed, clear, checking } = useAttention(resources, status);
  const [limit, setLimit] = useState(FIRST_ROWS);
  const unreported = useContext(ErrorShownAbove) ? missed.filter(({ error }) => !error) : missed;
  const hidden = problems.length - limit;

  if (clear) return <RowGroup>{checking ? <CheckingRow /> : <CalmRow />}</RowGroup>;
  if (problems.length + unreported.length === 0) return null;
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
        {unreported.map((each) => (
          <MissedCheckRow key={each.check} {...each} />
        ))}
        {checking && <CheckingRow />}
      </RowGroup>
    </Section>
  );
}
