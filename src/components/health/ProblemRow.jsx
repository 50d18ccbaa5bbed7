import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Text, useShouldStack } from '@/src/components/kit';
import { space } from '@/src/theme';
import { describeProblem } from './describeProblem';

export const severityTones = {
  critical: 'danger',
  danger: 'danger',
  warning: 'warning',
  info: 'muted',
};

/** `view` is describeProblem's. `onOptions(problem)` opens its sheet. */
export default function ProblemRow({ problem, view, onOptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, title, reason, route, hasNoScreen } = describeProblem(problem, view);
  const severity = problem.acknowledged ? 'info' : problem.severity;
  // Large text needs the tile's room, and the title takes over its colour.
  const stacked = useShouldStack();
  const showOptions = () => onOptions(problem);
  return (
    <View style={styles.line}>
      <Row
        icon={!stacked && icon}
        tone={severityTones[severity]}
        title={
          <Text
            variant={severity === 'critical' && !stacked ? 'heading' : 'label'}
            tone={stacked ? severityTones[severity] : 'text'}
          >
            {title}
          </Text>
        }
        subtitle={reason}
        lines={3}
        trailing={false}
        style={styles.row}
        onPress={route && !hasNoScreen ? () => navigation.navigate(...route) : showOptions}
        onLongPress={showOptions}
      />
      <IconButton
        icon={MoreVerticalIcon}
        tone="muted"
        label={t('health.acknowledge.options', { title })}
        onPress={showOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  row: { flex: 1 },
});
