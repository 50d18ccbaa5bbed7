import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '@/src/components/kit';
import { formatRate } from '@/src/domain/format';
import { RATE_PARTS } from '@/src/domain/guestRates';
import { useHistory } from '@/src/hooks/charts/useHistory';
import { useGuestRates } from '@/src/hooks/guests/useGuestRates';

/** The present 'disk' or 'network' rate. Until it is measured, the history's last minutes have it. */
export default function GuestRateRow({ guest, kind }) {
  const { t } = useTranslation();
  const [measured] = useGuestRates(useMemo(() => [guest], [guest]));
  const history = useHistory(guest, 'hour').data;
  const rates = measured.rates ?? history?.slice(-2).findLast(({ cpu }) => cpu !== null);
  const [first, second] = RATE_PARTS[kind].map((name) => formatRate(rates?.[name]));
  return (
    <ValueRow
      label={t(`guests.usage.${kind}Rate.label`)}
      value={t(`guests.usage.${kind}Rate.value`, { first, second })}
    />
  );
}
