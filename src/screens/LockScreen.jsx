import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { unlock } from '@/src/actions/lock/appLock';
import { Button, EmptyState, useAnnouncement } from '@/src/components/kit';
import LockCover from '@/src/components/lock/LockCover';
import { useAppLock } from '@/src/stores/appLock';

const EVERY_ORIENTATION = ['portrait', 'portrait-upside-down', 'landscape'];

/** On iOS, a field or a shell behind a modal can still take the keyboard. */
function keepKeyboardAway() {
  const dismiss = () => KeyboardController.dismiss();
  const subscription = KeyboardEvents.addListener('keyboardWillShow', dismiss);
  dismiss();
  return () => subscription.remove();
}

/** A modal, because on Android its own window takes every key and the Back button. */
export default function LockScreen() {
  const { t } = useTranslation();
  const answer = useAppLock((lock) => lock.answer);
  const problem = ['lockedOut', 'failed'].includes(answer) && t(`lock.problems.${answer}`);
  useAnnouncement(problem);
  useEffect(keepKeyboardAway, []);

  return (
    // Under an opaque modal, iOS would take the terminal's web view out of the window.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('lock.title')}
      supportedOrientations={EVERY_ORIENTATION}
      onRequestClose={() => BackHandler.exitApp()}
    >
      <LockCover>
        <EmptyState
          icon={SquareLock02Icon}
          tone={problem ? 'warning' : 'accent'}
          title={t('lock.title')}
          message={problem || t('lock.advice')}
        >
          <Button label={t('lock.unlock')} onPress={() => void unlock()} />
        </EmptyState>
      </LockCover>
    </Modal>
  );
}
