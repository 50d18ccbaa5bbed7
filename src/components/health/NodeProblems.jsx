import { useTranslation } from 'react-i18next';
import { Section } from '@/src/components/kit';
import ProblemCard from './ProblemCard';

/** One node's part of a `report`, on the node's tab named `screen`. */
export default function NodeProblems({ report, node, screen }) {
  const { t } = useTranslation();
  // A node that is offline or not reporting has a notice of its own.
  const [problems, notes, acknowledged] = [report.problems, report.notes, report.acknowledged].map(
    (list) => list.filter((problem) => problem.node === node && problem.kind !== 'silentNode'),
  );
  if (problems.length + notes.length + acknowledged.length === 0) return null;
  return (
    <>
      {problems.length > 0 && <Section title={t('health.title')} />}
      <ProblemCard
        problems={problems}
        notes={notes}
        acknowledged={acknowledged}
        node={node}
        screen={screen}
      />
    </>
  );
}
