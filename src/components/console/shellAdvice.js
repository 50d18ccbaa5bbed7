import { describeError } from '@/src/components/server/describeError';
import { t } from '@/src/strings';

const advice = (name, tone, actions, values) => ({
  name,
  tone,
  actions,
  title: t(`shells.advice.${name}.title`, values),
  message: t(`shells.advice.${name}.message`, values),
});

const REMEDIES = { token: ['usePassword'], guestStopped: ['startGuest'], privilege: ['retry'] };

function failureAdvice({ error, target, resumeId }, { online, signedIn }) {
  const giveUp = resumeId ? 'forget' : 'close';
  if (error.consoleBlocker)
    return advice(
      error.consoleBlocker,
      'warning',
      [...(REMEDIES[error.consoleBlocker] ?? []), giveUp],
      {
        name: target.name,
        privilege: target.vmid ? 'VM.Console' : 'Sys.Console',
      },
    );
  const failure = { ...describeError(error), tone: 'danger', actions: ['retry', giveUp] };
  if (/^(unauthorized|certificate)/.test(error.kind))
    return signedIn
      ? advice('signedIn', 'muted', failure.actions)
      : { ...failure, actions: ['signIn', 'close'] };
  return online ? failure : advice('failedOffline', 'warning', failure.actions);
}

function resumingAdvice({ error, everConnected }) {
  // A shell left on a node that never returns would otherwise stay listed for good.
  const mayBeLost = !everConnected && ['nodeUnreachable', 'server'].includes(error.kind);
  const reason = describeError(error).title;
  return {
    ...advice('resuming', 'warning', mayBeLost ? ['close', 'forget'] : [], { reason }),
    busy: true,
  };
}

function connectedAdvice(shell, resumableChoice) {
  if (shell.silent) return advice('silent', 'warning', []);
  if (shell.target.vmid) return shell.blank && advice('blank', 'accent', []);
  if (shell.atLogin) return advice(shell.resumeId ? 'loginToResume' : 'login', 'accent', []);
  if (shell.fullScreen) return null;
  if (shell.dtachFailed) return advice('noDtach', 'warning', ['dismiss']);
  if (shell.attachOffered)
    return shell.resumeId
      ? advice('resumeHere', 'accent', ['resumeHere', 'dismiss'])
      : advice('makeResumable', 'accent', ['makeResumable', 'dismiss']);
  return resumableChoice === undefined && advice('offer', 'accent', ['turnOn', 'notNow']);
}

/** What the user should be told about a shell, as `{ tone, title, message, actions }`, if anything. */
export function shellAdvice(shell, { online, signedIn, resumableChoice }) {
  if (!online && ['stalled', 'resuming'].includes(shell.status))
    return advice('offline', 'warning', []);
  switch (shell.status) {
    case 'connected':
      return connectedAdvice(shell, resumableChoice);
    case 'stalled':
      return { ...advice('stalled', 'warning', []), busy: true };
    case 'resuming':
      return shell.error && resumingAdvice(shell);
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
      return failureAdvice(shell, { online, signedIn });
    default:
      return null;
  }
}
