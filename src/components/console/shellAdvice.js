import { describeError } from '@/src/components/server/describeError';
import { t } from '@/src/strings';

const advice = (name, tone, actions, values) => ({
  name,
  tone,
  actions,
  title: t(`terminal.advice.${name}.title`, values),
  message: t(`terminal.advice.${name}.message`, values),
});

function failureAdvice({ error, target, resumeId }) {
  if (error.refusal === 'token') return advice('token', 'warning', ['usePassword', 'close']);
  if (error.refusal)
    return advice(error.refusal, 'warning', ['close'], {
      privilege: target.vmid ? 'VM.Console' : 'Sys.Console',
    });
  const needsSignIn = /^(unauthorized|certificate)/.test(error.kind);
  return {
    ...describeError(error),
    tone: 'danger',
    actions: needsSignIn ? ['signIn', 'retry'] : ['retry', resumeId ? 'forget' : 'close'],
  };
}

function connectedAdvice(shell, resumableChoice) {
  if (shell.target.vmid) return shell.blank && advice('blank', 'accent', []);
  if (shell.atLogin) return advice(shell.resumeId ? 'loginToResume' : 'login', 'accent', []);
  if (shell.fullScreen) return null;
  if (shell.dtachFailed) return advice('noDtach', 'warning', ['dismiss']);
  if (shell.canAttach)
    return shell.resumeId
      ? advice('resumeHere', 'accent', ['resumeHere', 'dismiss'])
      : advice('makeResumable', 'accent', ['makeResumable', 'dismiss']);
  return resumableChoice === undefined && advice('offer', 'accent', ['turnOn', 'notNow']);
}

/** What the user should be told about a shell, as `{ tone, title, message, actions }`, if anything. */
export function shellAdvice(shell, resumableChoice, online = true) {
  if (!online && ['stalled', 'resuming'].includes(shell.status))
    return advice('offline', 'warning', []);
  switch (shell.status) {
    case 'connected':
      return connectedAdvice(shell, resumableChoice);
    case 'stalled':
      return { ...advice('stalled', 'warning', []), busy: true };
    case 'resuming':
      return (
        shell.error && {
          ...advice('resuming', 'warning', [], { reason: describeError(shell.error).title }),
          busy: true,
        }
      );
    case 'detached':
      return shell.ending
        ? advice('otherAccount', 'muted', ['resume', 'forget'])
        : advice('detached', 'muted', ['resume', 'close']);
    case 'ended':
      return advice(shell.target.vmid ? 'guestClosed' : shell.ending, 'muted', [
        'reconnect',
        'close',
      ]);
    case 'failed':
      return failureAdvice(shell);
    default:
      return null;
  }
}
