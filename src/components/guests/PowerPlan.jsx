import { useTranslation } from 'react-i18next';
import GuestChips from './GuestChips';

/** Names the guests that an action will touch, under `title`, and those that it will skip. */
export default function PowerPlan({ plan: { touched, skipped }, title, tone }) {
  const { t } = useTranslation();
  return (
    <>
      {touched.length > 0 && (
        <GuestChips title={title} tone={tone} guests={touched} atFirst={100} />
      )}
      {skipped.map(({ reason, guests }) => (
        <GuestChips
          key={reason}
          title={t(`nodeActions.skipped.${reason}`, { count: guests.length })}
          tone="muted"
          guests={guests}
        />
      ))}
    </>
  );
}
