import { describeError } from '@/src/components/server/describeError';
import { t } from '@/src/strings';

const tones = {
  warning: 'warning',
  unknown: 'warning',
  haSilent: 'warning',
  notFound: 'warning',
  cancelled: 'muted',
};

function whyRefused(error) {
  // This is read after signing in again, when the usual advice to do so would mislead.
  if (error.kind === 'unauthorized') return t('guests.signInExpired');
  const { title, message } = describeError(error);
  return `${title}. ${message}`;
}

/** How an action ended, when not in plain success, as a Notice's `tone`, `title` and `message`. */
export function describeEnding({ action, ending, words, error }) {
  if (error?.kind === 'forbidden')
    return { tone: 'warning', ...describeError(error, 'VM.PowerMgmt') };
  const facts = {
    action: t(`guests.actions.${action}.label`),
    words: error ? whyRefused(error) : words,
  };
  return {
    tone: tones[ending] ?? 'danger',
    title: t(`guests.endings.${ending}.title`, facts),
    message: t(`guests.endings.${ending}.message`, facts),
  };
}
