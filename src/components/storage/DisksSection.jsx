import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import DiskRow from './DiskRow';
import NothingHere from './NothingHere';

export default function DisksSection({ node, query, disks }) {
  const { t } = useTranslation();
  return (
    <Section title={t('storage.disks.title')}>
      <QueryView query={query} needs="Sys.Audit">
        {() =>
          disks.length === 0 ? (
            <NothingHere message={t('storage.disks.none')} />
          ) : (
            <RowGroup>
              {disks.map((disk) => (
                <DiskRow key={disk.devpath} node={node} disk={disk} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
