import { useTranslation } from 'react-i18next';
import { Meter, RowGroup, Section, Skeleton } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import { formatPercent } from '@/src/domain/format';
import { fractionOf } from '@/src/domain/usage';
import NothingHere from './NothingHere';
import SpaceRow from './SpaceRow';

export default function LvmSection({ query }) {
  const { t } = useTranslation();

  function thinPoolRow(pool, index) {
    const fraction = fractionOf(pool.metadata.used, pool.metadata.size);
    return (
      <SpaceRow key={index} volume={pool} kind={t('storage.lvm.thinPool')}>
        <Meter
          label={t('storage.lvm.metadata')}
          value={formatPercent(fraction)}
          fraction={fraction}
        />
      </SpaceRow>
    );
  }

  return (
    <Section title={t('storage.lvm.title')}>
      <QueryView query={query} needs="Sys.Audit" skeleton={<Skeleton rows={2} />}>
        {({ groups, thinPools }) =>
          groups.length + thinPools.length === 0 ? (
            <NothingHere message={t('storage.lvm.none')} />
          ) : (
            <RowGroup>
              {groups.map((group) => (
                <SpaceRow key={group.name} allocated volume={group} kind={t('storage.lvm.group')} />
              ))}
              {thinPools.map(thinPoolRow)}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
