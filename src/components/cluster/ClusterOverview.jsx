import { useTranslation } from 'react-i18next';
import OpenShells from '@/src/components/console/OpenShells';
import { Section } from '@/src/components/kit';
import { useDistinctStorages } from '@/src/hooks/useDistinctStorages';
import ClusterCard from './ClusterCard';
import NeedsAttention from './NeedsAttention';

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
