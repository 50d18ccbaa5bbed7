import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { guestLabel } from '@/src/components/guests/guestWords';
import { Divider, Row, Text } from '@/src/components/kit';
import { useOpenGuest } from '@/src/hooks/guests/useOpenGuest';

const MOST_GUESTS = 50;

/** The guests that a job did not back up, as missedGuests gives them. */
export default function MissedGuests({ missed, guestNames }) {
  const { t } = useTranslation();
  const openGuest = useOpenGuest();
  const count = missed.length;
  const context = count > MOST_GUESTS ? 'cut' : undefined;
  return (
    <>
      <Text variant="label">
        {t('tasks.detail.notBackedUp', { count, context, shown: MOST_GUESTS })}
      </Text>
      {missed.some(({ inferred }) => inferred) && (
        <Text variant="detail" tone="muted">
          {t('tasks.missed.inferred')}
        </Text>
      )}
      <View>
        {missed.slice(0, MOST_GUESTS).map(({ vmid, result, reason }) => (
          <Fragment key={vmid}>
            <Divider />
            <Row
              lines={0}
              title={guestNames[vmid] ?? guestLabel({ type: 'unknown', vmid })}
              subtitle={reason ?? t(`tasks.missed.${result}`)}
              onPress={vmid in guestNames ? () => openGuest(vmid) : undefined}
            />
          </Fragment>
        ))}
      </View>
    </>
  );
}
