import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/src/components/kit';
import { describeError } from './describeError';

/** `needs` names the privilege for a 403 whose own words were lost, as on iPhones before 8.4. */
export default function ErrorNotice({ error, needs, onRetry, retrying = false }) {
  const { t } = useTranslation();
  const { title, message } = describeError(error);

  if (error.kind === 'unsupported') return <Notice tone="muted" title={title} />;
  if (error.kind === 'forbidden') {
    const why =
      needs && !error.detail ? t('errors.forbidden.needs', { privilege: needs }) : message;
    return <Notice tone="warning" icon={SquareLock02Icon} title={title} message={why} />;
  }
  return (
    <Notice tone="danger" title={title} message={message}>
      {onRetry && (
        <Button
          label={t('common.retry')}
          variant="secondary"
          busy={retrying}
          onPress={() => onRetry()}
        />
      )}
    </Notice>
  );
}
