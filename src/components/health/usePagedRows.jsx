import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/src/components/kit';

// Few enough to keep the nodes within reach when one cause has broken a hundred guests.
const FIRST_ROWS = 4;
const MORE_ROWS = 20;

/** The first `rows` of a list, and the buttons that show more or fewer of it. */
export function usePagedRows(items) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const hidden = items.length - limit;
  const more =
    hidden > MORE_ROWS
      ? t('health.moreOf', { count: MORE_ROWS, hidden })
      : t('health.more', { count: hidden });
  const buttons = items.length > FIRST_ROWS && (
    <ButtonRow>
      {hidden > 0 && (
        <Button variant="plain" label={more} onPress={() => setLimit(limit + MORE_ROWS)} />
      )}
      {limit > FIRST_ROWS && (
        <Button variant="plain" label={t('health.fewer')} onPress={() => setLimit(FIRST_ROWS)} />
      )}
    </ButtonRow>
  );
  return { rows: items.slice(0, limit), buttons };
}
