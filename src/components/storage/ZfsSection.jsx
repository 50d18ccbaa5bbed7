import { useTranslation } from 'react-i18next';
import { Section, Skeleton } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import NothingHere from './NothingHere';
import PoolCard from './PoolCard';

export default function ZfsSection({ node, query, pools }) {
  const { t } = useTranslation();
  return (
    <Section title={t('storage.zfs.title')}>
      <QueryView query={query} needs="Sys.Audit" skeleton={<Skeleton rows={1} />}>
        {({ whyNone }) =>
          pools.length === 0 ? (
            <NothingHere message={t(`storage.zfs.none.${whyNone}`)} />
          ) : (
            pools.map((pool) => <PoolCard key={pool.name} node={node} pool={pool} />)
          )
        }
      </QueryView>
    </Section>
  );
}
