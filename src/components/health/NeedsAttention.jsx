import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/src/components/kit';
import { ErrorShownAbove } from '@/src/components/server/QueryView';
import CalmRow from './CalmRow';
import CheckingRow from './CheckingRow';
import MissedCheckRow from './MissedCheckRow';
import ProblemCard from './ProblemCard';

/** The Dashboard's verdict. `problems` are those of the `report` that do not stand above it. */
export default function NeedsAttention({ report, problems, node }) {
  const { t } = useTranslation();
  const { notes, acknowledged } = report;
  const errorShown = useContext(ErrorShownAbove);
  const misses = report.misses.filter(({ error }) => !(error && errorShown));
  const clear = report.problems.length + report.misses.length === 0;
  // Known problems stay on screen while they are checked again, but "All is well" does not.
  const checking = report.checking || (clear && report.rechecking);
  const rowCount = problems.length + misses.length;
  if (!clear && !checking && rowCount + notes.length + acknowledged.length === 0) return null;

  return (
    <>
      {rowCount > 0 && <Section title={t('health.title')} />}
      <ProblemCard problems={problems} notes={notes} acknowledged={acknowledged} node={node}>
        {misses.map((miss) => (
          <MissedCheckRow key={miss.id} miss={miss} />
        ))}
        {checking ? <CheckingRow /> : clear && <CalmRow report={report} />}
      </ProblemCard>
    </>
  );
}
