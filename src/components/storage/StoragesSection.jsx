import { useTranslation } from 'react-i18next';
import { RowGroup, Section, Skeleton } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import { joinFacts } from '@/src/domain/format';
import { wordFor } from '@/src/strings';
import NothingHere from './NothingHere';
import SpaceRow from './SpaceRow';

const sectionOf = ({ type }) => (type === 'dir' ? 'directories' : 'others');

/** The node's storages that belong in one `section`: "directories" or "others". */
export default function StoragesSection({ section, query }) {
  const { t } = useTranslation();

  function rows(storages) {
    if (storages.length === 0) return <NothingHere message={t('storage.hidden')} />;
    const listed = storages.filter((storage) => sectionOf(storage) === section);
    if (listed.length === 0) return <NothingHere message={t(`storage.${section}.none`)} />;
    return (
      <RowGroup>
        {listed.map(({ type, shared, ...storage }) => (
          <SpaceRow
            key={storage.name}
            volume={storage}
            kind={joinFacts(wordFor('storage.types', type), shared && t('storage.shared'))}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Section title={t(`storage.${section}.title`)}>
      <QueryView query={query} needs="Datastore.Audit" skeleton={<Skeleton rows={1} />}>
        {rows}
      </QueryView>
    </Section>
  );
}
