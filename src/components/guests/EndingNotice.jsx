import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Notice } from '@/src/components/kit';
import { describeEnding } from './describeEnding';

export default function EndingNotice({ power }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { action, upid, error } = power.progress;
  return (
    <Notice {...describeEnding(power.progress)}>
      <ButtonRow>
        {upid && (
          <Button
            label={t('guests.detail.viewLog')}
            variant="secondary"
            onPress={() => navigation.navigate('Task', { upid })}
          />
        )}
        {error && error.kind !== 'forbidden' && (
          <Button
            label={t('common.retry')}
            variant="secondary"
            disabled={!power.allows(action)}
            onPress={() => power.request(action)}
          />
        )}
        <Button label={t('common.dismiss')} variant="secondary" onPress={power.dismiss} />
      </ButtonRow>
    </Notice>
  );
}
