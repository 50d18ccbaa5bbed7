import { Share } from 'react-native';
import { copyText, showToast } from '@/src/components/kit';
import { t } from '@/src/strings';

// Android passes shared text between apps in one small buffer.
const LONGEST_SHARED = 100_000;
const LONGEST_QUOTED_COMMAND = 40;

export async function shareText(message) {
  if (message.length > LONGEST_SHARED) return showToast(t('terminal.share.tooLong'), 'warning');
  // A browser reports Cancel as an error.
  return Share.share({ message }).catch(
    ({ name }) => name === 'AbortError' || showToast(t('terminal.share.failed'), 'warning'),
  );
}

/** Takes the page's `lastOutput` message. It names the command, so that a wrong one is noticed. */
export function copyOutput({ command, output }) {
  if (!command) return showToast(t('terminal.lastOutput.noCommand'), 'warning');
  const facts = {
    command:
      command.length > LONGEST_QUOTED_COMMAND
        ? `${command.slice(0, LONGEST_QUOTED_COMMAND)}…`
        : command,
    count: output.split('\n').length,
  };
  return output
    ? copyText(output, t('terminal.lastOutput.copied', facts))
    : showToast(t('terminal.lastOutput.empty', facts), 'warning');
}
