import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import { useTranslation } from 'react-i18next';
import { RowGroup, useSheet, ValueRow } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import { formatBytesOf, joinFacts, NO_VALUE } from '@/src/domain/format';
import { formatLoad } from '@/src/domain/history';
import { formatTemperature, temperatureTone } from '@/src/domain/temperature';
import { useNodeStatus } from '@/src/hooks/nodes/useNodeStatus';
import { useSettings } from '@/src/stores/settings';
import TemperatureSheet from './TemperatureSheet';

export default function NodeFacts({ node }) {
  const { t } = useTranslation();
  const status = useNodeStatus(node);
  const unit = useSettings(({ tempUnit }) => tempUnit);
  const explanation = useSheet();

  return (
    <>
      <QueryView query={status} needs="Sys.Audit">
        {({ cpuModel, sockets, cpuTempC, loadAverage, swap, maxswap, version }) => (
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
              label={t('cluster.node.swap')}
              value={maxswap === 0 ? t('cluster.node.noSwap') : formatBytesOf(swap, maxswap)}
            />
            <ValueRow label={t('cluster.node.version')} value={version ?? NO_VALUE} />
          </RowGroup>
        )}
      </QueryView>
      <TemperatureSheet node={node} {...explanation.props} />
    </>
  );
}
