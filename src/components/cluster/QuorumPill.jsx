import { useTranslation } from 'react-i18next';
import { Pill } from '@/src/components/kit';

/** `status` is the cluster status query. The pill is green only while every node is online. */
export default function QuorumPill({ status: { data, isError }, allOnline }) {
  const { t } = useTranslation();
  if (data?.standalone) return <Pill label={t('cluster.quorum.standalone')} />;
  if (isError) return <Pill tone="muted" label={t('cluster.quorum.unknown')} />;
  if (!data) return null;
  return data.quorate ? (
    <Pill dot tone={allOnline ? 'good' : 'muted'} label={t('cluster.quorum.ok')} />
  ) : (
    <Pill dot tone="danger" label={t('cluster.quorum.lost')} />
  );
}
