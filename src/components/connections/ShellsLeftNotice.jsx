import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/kit';

/** Warns of the resumable `shells` that go on running once the app has forgotten them. */
export default function ShellsLeftNotice({ shells }) {
  const { t } = useTranslation();
  if (shells.length === 0) return null;
  const nodes = [...new Set(shells.map(({ node }) => node))].join(', ');
  return (
    <Notice
      tone="warning"
      message={t('connections.delete.shells', { count: shells.length, nodes })}
    />
  );
}
