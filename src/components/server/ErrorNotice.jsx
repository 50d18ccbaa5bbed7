import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/src/components/kit';
import { describeError } from './describeError';

/** `needs` is describeError's. */
export default function ErrorNotice({ error, needs, onRetry, retrying = false }) {
  const { t } = useTranslation();
  const { title, message } = describeError(error, needs);

  if (error.kind === 'unsupported') return <Notice tone="muted" title={title} />;
  if (error.kind === 'forbidden') {
    return <Notice tone="warning" icon={SquareLock02Icon} title={title} message={message} />;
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
