import { t } from '@/src/strings';
import { showToast } from './Toast';

export const whyNotSaved = (error) =>
  t(error?.savedByNewer ? 'common.newerData.notSaved' : 'common.saveFailed');

/** For a save with no form to show its failure in. */
export const reportSave = (saving) =>
  saving.catch((error) => showToast(whyNotSaved(error), 'danger'));
