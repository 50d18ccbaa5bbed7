import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/kit';

export default function ForceStopButton({ power }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('guests.actions.forceStop.label')}
      variant="danger"
      disabled={!power.allows('forceStop')}
      onPress={() => power.request('forceStop')}
    />
  );
}
