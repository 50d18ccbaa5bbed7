import { useTranslation } from 'react-i18next';
import ConsoleNotice from '@/src/components/console/ConsoleNotice';
import { describeEnding } from '@/src/components/guests/describeEnding';
import { describeStatus } from '@/src/components/guests/guestWords';
import { useGuestPower } from '@/src/components/guests/useGuestPower';
import { suitsStatus } from '@/src/domain/guestPower';

/** A paused VM still shows its last picture, and would otherwise seem to have hung. */
export default function HaltedNotice({ guest }) {
  const { t } = useTranslation();
  const { progress, allows, request } = useGuestPower(guest);
  if (!suitsStatus('resume', guest.status)) return null;
  return (
    <ConsoleNotice
      tone="warning"
      title={describeStatus(guest, progress).label}
      message={t('console.halted')}
      {...(progress?.ending && describeEnding(progress))}
      busy={Boolean(progress?.phase)}
      actions={[
        {
          label: t('guests.actions.resume.label'),
          disabled: !allows('resume'),
          onPress: () => request('resume'),
        },
      ]}
    />
  );
}
