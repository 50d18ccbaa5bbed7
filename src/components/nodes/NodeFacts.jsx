import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import { useTranslation } from 'react-i18next';
import { copyText, RowGroup, useSheet, ValueRow } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import { formatBytes, formatBytesOf, joinFacts, NO_VALUE } from '@/src/domain/format';
import { formatIoDelay, formatLoad, latestOf } from '@/src/domain/history';
import { formatTemperature, temperatureTone } from '@/src/domain/temperature';
import { useHistory } from '@/src/hooks/charts/useHistory';
import { useClusterStatus } from '@/src/hooks/cluster/useClusterStatus';
import { useNodeStatus } from '@/src/hooks/nodes/useNodeStatus';
import { useSettings } from '@/src/stores/settings';
import TemperatureSheet from './TemperatureSheet';

export default function NodeFacts({ node }) {
  const { t } = useTranslation();
  const status = useNodeStatus(node);
  // A node's status often gives a false 0 for IO delay, and has no figure for the ZFS cache.
  const { data: history = [] } = useHistory({ node: node.name }, 'hour');
  const zfsCache = latestOf(history, 'zfsCache');
  const address = useClusterStatus().data?.nodes?.find(({ name }) => name === node.name)?.ip;
  const unit = useSettings(({ tempUnit }) => tempUnit);
  const explanation = useSheet();

  return (
    <>
      <QueryView query={status} needs="Sys.Audit">
        {({ cpuModel, sockets, cpuTempC, loadAverage, swap, maxswap, kernel, version }) => (
          <RowGroup>
            <ValueRow
              label={t('cluster.node.processor')}
              value={cpuModel && sockets > 1 ? `${sockets} × ${cpuModel}` : (cpuModel ?? NO_VALUE)}
            />
            <ValueRow
              label={t('cluster.temperature.label')}
              value={formatTemperature(cpuTempC, unit)}
              tone={temperatureTone(cpuTempC)}
              {...(cpuTempC === null && {
                icon: InformationCircleIcon,
                onPress: () => explanation.show(),
              })}
            />
            <ValueRow
              label={t('cluster.node.loadAverage')}
              value={joinFacts(...loadAverage.map(formatLoad)) || NO_VALUE}
            />
            <ValueRow
              label={t('cluster.node.ioDelay')}
              value={formatIoDelay(latestOf(history, 'ioDelay'))}
            />
            {zfsCache > 0 && (
              <ValueRow label={t('cluster.node.zfsCache')} value={formatBytes(zfsCache)} />
            )}
            <ValueRow
              label={t('cluster.node.swap')}
              value={maxswap === 0 ? t('cluster.node.noSwap') : formatBytesOf(swap, maxswap)}
            />
            <ValueRow label={t('cluster.node.version')} value={version ?? NO_VALUE} />
            <ValueRow label={t('cluster.node.kernel')} value={kernel ?? NO_VALUE} />
            {address && (
              <ValueRow
                label={t('cluster.node.address')}
                value={address}
                icon={Copy01Icon}
                onPress={() => copyText(address)}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
      <TemperatureSheet node={node} {...explanation.props} />
    </>
  );
}
