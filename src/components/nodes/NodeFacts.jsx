import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import { useTranslation } from 'react-i18next';
import { copyText, RowGroup, ValueRow } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import { formatBytes, formatBytesOf, joinFacts, NO_VALUE } from '@/src/domain/format';
import { formatIoDelay, formatLoad, latestOf } from '@/src/domain/history';
import { useHistory } from '@/src/hooks/charts/useHistory';
import { useClusterStatus } from '@/src/hooks/cluster/useClusterStatus';
import { useNodeStatus } from '@/src/hooks/nodes/useNodeStatus';
import TemperatureRow from './TemperatureRow';

export default function NodeFacts({ node }) {
  const { t } = useTranslation();
  const status = useNodeStatus(node);
  // A node's status often gives a false 0 for IO delay, and has no figure for the ZFS cache.
  const { data: history = [] } = useHistory({ node: node.name }, 'hour');
  const zfsCache = latestOf(history, 'zfsCache');
  const address = useClusterStatus().data?.nodes?.find(({ name }) => name === node.name)?.ip;

  return (
    <QueryView query={status} needs="Sys.Audit">
      {({ cpuModel, sockets, loadAverage, swap, maxswap, kernel, version }) => (
        <RowGroup>
          <ValueRow
            label={t('cluster.node.processor')}
            value={cpuModel && sockets > 1 ? `${sockets} × ${cpuModel}` : (cpuModel ?? NO_VALUE)}
          />
          <TemperatureRow node={node} />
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
  );
}
