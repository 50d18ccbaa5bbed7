import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cancelGuestBatch } from '@/src/actions/guests/runGuestBatch';
import { Button, Row, Sheet, Text } from '@/src/components/kit';
import { outcomeLooks } from '@/src/components/tasks/outcomeLooks';
import { BATCH_STAGES, describeBatch, stageOf } from './describeBatch';
import { describeEnding } from './describeEnding';

const ROWS_PER_TAP = 50;

function ResultRow({ guest, action, result, onPress }) {
  const { t } = useTranslation();
  const stage = stageOf(result);
  function words() {
    if (stage === 'waiting') return t('guests.batch.waiting');
    if (stage === 'running') return t(`guests.actions.${action}.pending`);
    if (stage === 'ok') return t(`guests.batch.${action}.done`);
    if (result.ending === 'notSent') return t('guests.batch.notSent');
    const { title, message } = describeEnding({ action, ...result });
    return `${title}: ${message}`;
  }
  return (
    <Row
      {...(outcomeLooks[stage] ?? { icon: Clock01Icon, tone: 'muted' })}
      lines={4}
      title={guest.name}
      subtitle={`${guest.vmid} · ${words()}`}
      onPress={onPress}
    />
  );
}

/** Each guest's progress in a batch. Once all have ended, those that need attention come first. */
export default function BatchResults({ batch, onOpenGuest, ...sheet }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(ROWS_PER_TAP);
  const { id, action, guests, results } = batch;
  const { title, summary, tone, finished, waiting } = describeBatch(batch);
  const rank = ({ vmid }) => BATCH_STAGES.indexOf(stageOf(results[vmid]));
  const ordered = finished ? [...guests].sort((a, b) => rank(a) - rank(b)) : guests;

  return (
    <Sheet title={title} {...sheet}>
      <Text role="status" variant="label" tone={tone}>
        {summary}
      </Text>
      {waiting && (
        <Button
          label={t('guests.batch.cancel')}
          variant="secondary"
          onPress={() => cancelGuestBatch(id)}
        />
      )}
      <View>
        {ordered.slice(0, shown).map((guest) => (
          <ResultRow
            key={guest.vmid}
            guest={guest}
            action={action}
            result={results[guest.vmid]}
            onPress={() => {
              sheet.onClose();
              onOpenGuest(guest.vmid);
            }}
          />
        ))}
      </View>
      {guests.length > shown && (
        <Button
          label={t('nodeActions.more', { count: Math.min(guests.length - shown, ROWS_PER_TAP) })}
          variant="plain"
          onPress={() => setShown(shown + ROWS_PER_TAP)}
        />
      )}
      <Button
        label={t('guests.batch.close')}
        variant={finished ? 'primary' : 'secondary'}
        onPress={sheet.onClose}
      />
    </Sheet>
  );
}
