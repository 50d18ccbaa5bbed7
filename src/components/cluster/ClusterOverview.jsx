import { useTranslation } from 'react-i18next';
import CriticalProblems from '@/src/components/health/CriticalProblems';
import NeedsAttention from '@/src/components/health/NeedsAttention';
import { Section } from '@/src/components/kit';
import OpenShells from '@/src/components/terminal/OpenShells';
import ClusterCard from './ClusterCard';
import RunningTasks from './RunningTasks';

/** All of the Dashboard above its list of nodes, or of a `single` server's guests. */
export default function ClusterOverview({ resources, status, report, single }) {
  const { t } = useTranslation();
  const { problems, facts } = report;
  const critical = problems.filter(({ severity }) => severity === 'critical');
  return (
    <>
      {critical.length > 0 && <CriticalProblems problems={critical} />}
      <ClusterCard
        resources={resources}
        storages={facts?.storages}
        status={status}
        single={single}
      />
      <NeedsAttention
        report={report}
        problems={problems.slice(critical.length)}
        node={single?.name}
      />
      {facts && <RunningTasks facts={facts} />}
      <OpenShells />
      {!single && <Section title={t('cluster.nodes')} />}
      {single && resources.guests.length > 0 && <Section title={t('common.tabs.guests')} />}
    </>
  );
}
