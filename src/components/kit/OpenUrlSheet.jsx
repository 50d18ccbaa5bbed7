import LinkSquare02Icon from '@hugeicons/core-free-icons/LinkSquare02Icon';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import ConfirmSheet from './ConfirmSheet';
import Excerpt from './Excerpt';
import { showToast } from './Toast';

/** A web link's text can differ from where it leads, so the address is shown first. */
export default function OpenUrlSheet({ url, ...sheet }) {
  const { t } = useTranslation();
  const open = () => Linking.openURL(url).catch(() => showToast(t('common.link.failed'), 'danger'));
  return (
    <ConfirmSheet
      icon={LinkSquare02Icon}
      tone="accent"
      title={t('common.link.title')}
      confirmLabel={t('common.link.open')}
      onConfirm={open}
      {...sheet}
    >
      <Excerpt text={url} />
    </ConfirmSheet>
  );
}
