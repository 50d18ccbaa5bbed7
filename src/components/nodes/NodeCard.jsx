import ComputerTerminal01Icon from '@hugeicons/core-free-icons/ComputerTerminal01Icon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, Meter, Row, Text, Touchable } from '@/src/components/kit';
import { formatDuration, formatPercent } from '@/src/domain/format';
import { fractionOf } from '@/src/domain/usage';
import { useCpuTemperature } from '@/src/hooks/nodes/useNodeStatus';
import { useNodeShell } from '@/src/hooks/terminal/useNodeShell';
import { size, space } from '@/src/theme';
import { nodeTones } from './nodeLooks';
import TemperatureText from './TemperatureText';

function NodeCard({ node, inView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shell = useNodeShell(node);
  const celsius = useCpuTemperature(node, inView);
  const { name, status, uptime } = node;
  const usage = { cpu: node.cpu, ram: fractionOf(node.mem, node.maxmem) };

  const subtitle = uptime ? (
    <>
      {t('cluster.node.up', { duration: formatDuration(uptime, 1) })} ·{' '}
      <TemperatureText celsius={celsius} />
    </>
  ) : (
    <Text variant="detail" tone={nodeTones[status]}>
      {t(`cluster.node.statuses.${status}`)}
    </Text>
  );

  return (
    <View>
      <Touchable onPress={() => navigation.navigate('Node', { node: name })}>
        <Card style={styles.card}>
          <Row
            icon={ServerStack01Icon}
            tone={nodeTones[status]}
            title={name}
            subtitle={subtitle}
            style={styles.heading}
          />
          {node.cpu !== null && (
            <View style={styles.meters}>
              {Object.entries(usage).map(([figure, fraction]) => (
                <Meter
                  key={figure}
                  label={t(`cluster.${figure}`)}
                  value={formatPercent(fraction)}
                  fraction={fraction}
                  style={styles.meter}
                />
              ))}
            </View>
          )}
        </Card>
      </Touchable>
      <IconButton
        raised
        icon={ComputerTerminal01Icon}
        label={t('cluster.node.terminalOn', { name })}
        style={styles.terminal}
        {...shell}
      />
    </View>
  );
}

export default memo(NodeCard);

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, gap: 0 },
  heading: { paddingRight: size.target + space.sm },
  meters: { flexDirection: 'row', gap: space.lg, paddingTop: 2, paddingBottom: space.sm },
  meter: { flex: 1 },
  terminal: { position: 'absolute', top: space.lg, right: space.lg },
});
