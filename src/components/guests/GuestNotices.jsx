import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import QuorumNotice from '@/src/components/cluster/QuorumNotice';
import { Button, Notice } from '@/src/components/kit';
import { wordFor } from '@/src/strings';
import { isLocked } from './guestWords';

/** Explains a guest's state: its node, its storage, the HA manager, a lock or a migration. */
export default function GuestNotices({ guest, nodeOnline }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vmid, type, node, status, haState, lock } = guest;
  const [firstNode] = useState(node);
  const facts = { vmid, node, firstNode, lock: wordFor('guests.locks', lock), context: type };
  const words = (name) => ({
    title: t(`guests.notices.${name}.title`, facts),
    message: t(`guests.notices.${name}.message`, facts),
  });

  return (
    <>
      {!nodeOnline && (
        <Notice tone="danger" {...words('nodeDown')}>
          <Button
            label={t('guests.notices.nodeDown.open', facts)}
            variant="secondary"
            onPress={() => navigation.navigate('Node', { node })}
          />
        </Notice>
      )}
      {nodeOnline && <QuorumNotice />}
      {nodeOnline && status === 'unknown' && <Notice tone="warning" {...words('unreported')} />}
      {status === 'io-error' && <Notice tone="danger" {...words('ioError')} />}
      {haState === 'error' && <Notice tone="danger" {...words('haError')} />}
      {isLocked(guest) && <Notice tone="warning" icon={SquareLock02Icon} {...words('locked')} />}
      {node !== firstNode && <Notice {...words('moved')} />}
    </>
  );
}
