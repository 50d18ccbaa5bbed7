import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { acknowledge, unacknowledge } from '@/src/actions/health/records';
import { Button, reportSave, Sheet, Text, useShouldStack } from '@/src/components/kit';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { describeProblem } from './describeProblem';
import { severityTones } from './ProblemRow';

/** A problem in full, with the way to its subject and to acknowledge it. */
export default function ProblemSheet({ problem, view, ...sheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connectionId = useConnectionId();
  const { icon, title, reason, advice, route } = describeProblem(problem, {
    ...view,
    inFull: true,
  });
  const toggle = problem.acknowledged ? unacknowledge : acknowledge;
  const closeAnd = (action) => () => {
    sheet.onClose();
    action();
  };

  return (
    <Sheet
      icon={!useShouldStack() && icon}
      tone={severityTones[problem.severity]}
      title={title}
      {...sheet}
    >
      <Text selectable>{reason}</Text>
      {advice && <Text tone="muted">{advice}</Text>}
      {route && (
        <Button
          label={t(`health.open.${route[1].screen ?? route[0]}`)}
          onPress={closeAnd(() => navigation.navigate(...route))}
        />
      )}
      <Button
        variant="secondary"
        label={problem.acknowledged ? t('health.acknowledge.undo') : t('health.acknowledge.label')}
        onPress={closeAnd(() => reportSave(toggle(connectionId, problem)))}
      />
      <Text variant="detail" tone="muted" centered>
        {t('health.acknowledge.effect')}
      </Text>
    </Sheet>
  );
}
