import { useTranslation } from 'react-i18next';
import { Greyed, ScrollBody } from '@/src/components/kit';
import QueryFallback from '@/src/components/server/QueryFallback';
import QueryView from '@/src/components/server/QueryView';
import ServerScreen from '@/src/components/server/ServerScreen';
import DiskFacts from '@/src/components/storage/DiskFacts';
import DiskVerdict from '@/src/components/storage/DiskVerdict';
import SmartEntries from '@/src/components/storage/SmartEntries';
import { useRefresh } from '@/src/hooks/server/useRefresh';
import { useDisks, useSmart } from '@/src/hooks/storage/useDisks';

export default function DiskScreen({ route }) {
  const { t } = useTranslation();
  const { node, devpath } = route.params;
  const refresh = useRefresh();
  const report = useSmart(node, devpath);
  // Shown even without a report: the serial matters most when the disk no longer answers.
  const disks = useDisks(node);
  const disk = disks.data?.find((each) => each.devpath === devpath);

  return (
    <ServerScreen
      title={devpath}
      subtitle={t('storage.smart.subtitle', { node })}
      updatedAt={report.dataUpdatedAt}
      onRefresh={refresh}
    >
      <ScrollBody onRefresh={refresh}>
        <QueryView query={report} needs="Sys.Audit">
          {(smart) => (
            <DiskVerdict
              devpath={devpath}
              disk={disk}
              smart={smart}
              readAt={report.dataUpdatedAt}
            />
          )}
        </QueryView>
        {disk && <DiskFacts disk={disk} />}
        {!disks.data && report.isSuccess && <QueryFallback query={disks} needs="Sys.Audit" />}
        {report.data && (
          <Greyed when={report.isError}>
            <SmartEntries devpath={devpath} smart={report.data} />
          </Greyed>
        )}
      </ScrollBody>
    </ServerScreen>
  );
}
