import { useTranslation } from 'react-i18next';
import { formatAge } from '@/src/domain/format';
import { useNow } from '@/src/hooks/server/useNow';

/** Words for a Text. A component, so that its ticking redraws nothing else. */
export default function UpdatedAge({ at }) {
  const { t } = useTranslation();
  return t('common.updated', { age: formatAge(at, useNow()) });
}
