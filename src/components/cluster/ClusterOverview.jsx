import { useTranslation } from 'react-i18next';
import NeedsAttention from '@/src/components/health/NeedsAttention';
import { Section } from '@/src/components/kit';
import OpenShells from '@/src/components/terminal/OpenShells';
import { useDistinctStorages } from '@/src/hooks/cluster/useDistinctStorages';
import ClusterCard from './ClusterCard';

/** All of the Dashboard above its node cards. */
export default function ClusterOverview({ resources: listed, status }) {
  const { t } = useTranslation();
  const resources = useDistinctStorages(listed);
  return (
    <>
      <ClusterCard resources={resources} status={status} />
      <NeedsAttention resources={resources} status={status} />
      <OpenShells />
      <Section title={t('cluster.nodes')} />
    </>
  );
}
