import { t } from '@/src/strings';
import { showToast } from './Toast';

/** For a save with no form to show its failure in. */
export const reportSave = (saving) =>
  saving.catch(() => showToast(t('common.saveFailed'), 'danger'));
