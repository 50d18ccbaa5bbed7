import { describeError } from '@/src/components/server/describeError';
import { t } from '@/src/strings';

const advice = (name, tone, actions, values) => ({
  tone,
  actions,
  title: t(`shells.advice.${name}.title`, values),
  message: t(`shells.advice.${name}.message`, values),
});

const REMEDIES = {
  token: ['usePassword'],
  guestStopped: ['startGuest'],
  privilege: ['retry'],
  ssh: ['retry'],
  loginEnds: ['retry'],
};

function failureAdvice({ error, target, resumeId }, { online, signedIn }) {
  const giveUp = resumeId ? 'forget' : 'close';
  if (error.consoleBlocker)
    return advice(
      error.consoleBlocker,
      'warning',
      [...(REMEDIES[error.consoleBlocker] ?? []), giveUp],
      {
        name: target.name,
        node: target.node,
        detail: error.detail,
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

function resumingAdvice({ status, error, everConnected }) {
  // A shell left on a node that never returns would otherwise stay listed for good.
  const mayBeLost = !everConnected && ['nodeUnreachable', 'server'].includes(error.kind);
  const ending = status === 'ending';
  const reason = describeError(error).title;
  return {
    ...advice(status, 'warning', mayBeLost || ending ? ['close', 'forget'] : [], { reason }),
    busy: true,
  };
}

function connectedAdvice({ lostKeys, silent, notice, atLogin, unsure, blank, resumeId }) {
  if (lostKeys) return advice(lostKeys, 'warning', ['keepTyping']);
  if (silent) return advice('silent', 'warning', []);
  if (atLogin && notice === 'loginRefused') return advice(notice, 'warning', ['saveLogin']);
  if (atLogin) return advice(resumeId ? 'loginToResume' : 'login', 'accent', ['saveLogin']);
  if (unsure) {
    const offer = resumeId ? 'resumeHere' : 'makeResumable';
    return advice(offer, 'accent', [offer]);
  }
  if (notice && notice !== 'loginRefused') return advice(notice, 'warning', ['dismiss']);
  return blank ? advice('blank', 'accent', []) : null;
}

/** What the user should be told about a shell, as `{ tone, title, message, actions }`, if anything. */
export function shellAdvice(shell, { online, signedIn }) {
  if (!online && ['stalled', 'resuming'].includes(shell.status))
    return advice('offline', 'warning', []);
  switch (shell.status) {
    case 'connected':
      return connectedAdvice(shell);
    case 'stalled':
      return { ...advice('stalled', 'warning', shell.resumeId ? ['reconnect'] : []), busy: true };
    case 'resuming':
    case 'ending':
      if (shell.longReplay) return { ...advice('longReplay', 'accent', ['skip']), busy: true };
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
