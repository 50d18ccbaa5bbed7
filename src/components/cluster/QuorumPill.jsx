import { useTranslation } from 'react-i18next';
import { Pill } from '@/src/components/kit';

/** `status` is the cluster status query. A quorum that could not be read again is not vouched for. */
export default function QuorumPill({ status: { data, isError } }) {
  const { t } = useTranslation();
  if (data?.standalone) return <Pill label={t('cluster.quorum.standalone')} />;
  if (isError) return <Pill tone="muted" label={t('cluster.quorum.unknown')} />;
  if (!data) return null;
  return data.quorate ? (
    <Pill dot tone="good" label={t('cluster.quorum.ok')} />
  ) : (
    <Pill dot tone="danger" label={t('cluster.quorum.lost')} />
  );
}
