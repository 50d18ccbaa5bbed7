import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import SearchRemoveIcon from '@hugeicons/core-free-icons/SearchRemoveIcon';
import { useTranslation } from 'react-i18next';
import LastBackup from '@/src/components/backups/LastBackup';
import { EmptyState, ScrollBody, Skeleton } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import ServerScreen from '@/src/components/server/ServerScreen';
import { useGuest } from '@/src/hooks/guests/useGuest';
import { useRefresh } from '@/src/hooks/server/useRefresh';
import GuestCards from './GuestCards';
import { guestLabel } from './guestWords';

/** One guest, on whichever node has it now. Other props go to the header. */
export default function GuestDetail({ vmid, ...header }) {
  const { t } = useTranslation();
  const query = useGuest(vmid);
  const refresh = useRefresh();
  const { guest, template, nodeOnline } = query.data ?? {};
  const known = guest ?? template;
  const absence = template ? 'template' : 'gone';

  return (
    <ServerScreen
      title={known?.name ?? t('guests.labels.unknown', { vmid })}
      subtitle={known && t('guests.detail.place', { guest: guestLabel(known), node: known.node })}
      updatedAt={query.dataUpdatedAt}
      onRefresh={refresh}
      {...header}
    >
      <ScrollBody key={vmid} onRefresh={refresh}>
        <QueryView
          query={query}
          needs="VM.Audit"
          skeleton={
            <>
              <Skeleton height={110} />
              <Skeleton />
            </>
          }
        >
          {() =>
            guest ? (
              <GuestCards guest={guest} nodeOnline={nodeOnline} />
            ) : (
              <EmptyState
                icon={template ? Copy01Icon : SearchRemoveIcon}
                title={t(`guests.detail.${absence}.title`)}
                message={t(`guests.detail.${absence}.message`, { vmid })}
              />
            )
          }
        </QueryView>
        {template?.status === 'stopped' && <LastBackup guest={{ ...template, isTemplate: true }} />}
      </ScrollBody>
    </ServerScreen>
  );
}
