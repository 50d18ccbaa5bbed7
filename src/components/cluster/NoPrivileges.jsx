import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/src/components/kit';
import { useConnection } from '@/src/hooks/connections/useConnection';

export default function NoPrivileges({ onCheck }) {
  const { t } = useTranslation();
  const { authMethod } = useConnection();
  const [checking, startCheck] = useTransition();
  return (
    <EmptyState
      icon={SquareLock02Icon}
      tone="warning"
      title={t(`cluster.unprivileged.${authMethod}.title`)}
      message={t(`cluster.unprivileged.${authMethod}.message`)}
    >
      <Button
        label={t('cluster.unprivileged.check')}
        variant="secondary"
        busy={checking}
        onPress={() => startCheck(onCheck)}
      />
    </EmptyState>
  );
}
