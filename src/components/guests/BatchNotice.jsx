import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Notice } from '@/src/components/kit';
import { forgetGuestBatch } from '@/src/stores/guestBatches';
import { describeBatch } from './describeBatch';

export default function BatchNotice({ batch, onShow }) {
  const { t } = useTranslation();
  const { title, summary, tone, finished } = describeBatch(batch);
  return (
    <Notice busy={!finished} tone={tone} title={title} message={summary}>
      <ButtonRow>
        <Button
          label={t('guests.batch.details')}
          variant="secondary"
          onPress={() => onShow(batch.id)}
        />
        {finished && (
          <Button
            label={t('common.dismiss')}
            variant="secondary"
            onPress={() => forgetGuestBatch(batch.id)}
          />
        )}
      </ButtonRow>
    </Notice>
  );
}
