import { setStringAsync } from 'expo-clipboard';
import { t } from '@/src/strings';
import { showToast } from './Toast';

export async function copyText(text, confirmation = t('common.copied')) {
  // Android refuses more than about a megabyte.
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) showToast(confirmation);
  else showToast(t('common.copyFailed'), 'danger');
}
