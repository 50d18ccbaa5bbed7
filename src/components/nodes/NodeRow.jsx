import ComputerTerminal01Icon from '@hugeicons/core-free-icons/ComputerTerminal01Icon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  IconButton,
  IconTile,
  Text,
  Touchable,
  UsageBar,
  useShouldStack,
} from '@/src/components/kit';
import { formatDuration, formatPercent, joinFacts } from '@/src/domain/format';
import { formatTemperature } from '@/src/domain/temperature';
import { fractionOf } from '@/src/domain/usage';
import { useCpuTemperature } from '@/src/hooks/nodes/useCpuTemperature';
import { useNodeShell } from '@/src/hooks/terminal/useNodeShell';
import { useSettings } from '@/src/stores/settings';
import { size, space } from '@/src/theme';
import { nodeTones } from './nodeLooks';
import TemperatureText from './TemperatureText';

/** The label stands above its figure, so that it cannot be read as part of the figure beside it. */
function Usage({ label, fraction, tone, style }) {
  return (
    <View style={[styles.usage, style]}>
      <Text variant="tiny" tone="muted">
        {label}
      </Text>
      <Text live variant="label" style={styles.figure}>
        {formatPercent(fraction)}
      </Text>
      <UsageBar fraction={fraction} tone={tone} />
    </View>
  );
}

/**
 * `ramIsCache` turns off the warning colour of a full RAM bar. `usage` is drawn in place of the CPU
 * and RAM figures.
 */
function NodeRow({ node, ramIsCache = false, usage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shell = useNodeShell(node);
  const { celsius, readAt } = useCpuTemperature(node);
  const unit = useSettings(({ tempUnit }) => tempUnit);
  const stacked = useShouldStack();
  const { width, fontScale } = useWindowDimensions();
  const { name, status, uptime } = node;

  const state = uptime
    ? t('cluster.node.up', { duration: formatDuration(uptime, 1) })
    : t(`cluster.node.statuses.${status}`);
  const usages =
    usage || node.cpu === null
      ? []
      : [
          { label: t('cluster.cpu'), fraction: node.cpu },
          {
            label: t('cluster.ram'),
            fraction: fractionOf(node.mem, node.maxmem),
            tone: ramIsCache ? 'accent' : undefined,
          },
        ];
  const spoken = [
    `${name} ${joinFacts(state, uptime && formatTemperature(celsius, unit))}`,
    ...usages.map(({ label, fraction }) => `${label} ${formatPercent(fraction)}`),
  ];

  return (
    <View style={styles.line}>
      <Touchable
        aria-label={spoken.join(', ')}
        style={[styles.row, stacked && styles.stacked]}
        onPress={() => navigation.navigate('Node', { node: name })}
      >
        {width / fontScale >= size.narrowPhone && (
          <IconTile icon={ServerStack01Icon} tone={nodeTones[status]} />
        )}
        <View style={!stacked && styles.grow}>
          <Text variant="label">{name}</Text>
          <Text variant="detail" tone={uptime ? 'muted' : nodeTones[status]}>
            {state}
            {uptime > 0 && (
              <>
                {' · '}
                <TemperatureText celsius={celsius} readAt={readAt} />
              </>
            )}
          </Text>
        </View>
        <View style={styles.usages}>
          {usage}
          {usages.map((figure) => (
            <Usage key={figure.label} {...figure} style={stacked && styles.grow} />
          ))}
        </View>
      </Touchable>
      <IconButton
        raised
        icon={ComputerTerminal01Icon}
        label={t('cluster.node.terminalOn', { name })}
        {...shell}
      />
    </View>
  );
}

export default memo(NodeRow);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  row: {
    flex: 1,
    minHeight: 64,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.sm },
  grow: { flex: 1 },
  usages: { flexDirection: 'row', gap: 10 },
  usage: { minWidth: 44 },
  figure: { marginBottom: 2 },
});
