import { isTemporary } from '@/src/proxmox/errors';
import { t } from '@/src/strings';
import { CLEAR_ON_ATTACH } from './dtach';
import { saysNothing } from './prompts';
import { runLink } from './shellLink';

const RETRY_DELAYS_MS = [250, 1000, 2000, 4000, 8000, 15_000];
const STEADY_AFTER_MS = 5000;

const isPassing = (error) => !error.consoleBlocker && isTemporary(error);

/**
 * A shell's life across its links. `onChange` gets parts of its state:
 *   status      connecting, connected, stalled, resuming, detached, ended or failed
 *   resumeId    set while a dtach session on the node belongs to this tab
 *   attached    whether this link is inside that session
 *   ending      why it ended: closed, exited or gone
 *   error, everConnected, blank, silent, attachOffered, canAttach, atLogin, dtachFailed
 *
 * `resumables` is `{ wanted(), begin(), forget(id) }`, and `output` takes items for the page.
 */
export function createShell({
  node,
  resumeId = null,
  openLink,
  probe,
  resumables,
  output,
  onChange,
}) {
  let state = { resumeId };
  let size;
  let current;
  let attempt = 0;
  let retries = 0;
  let retryTimer;
  let attachedAt = Infinity;
  let everAttached = Boolean(resumeId);

  function update(change) {
    if (Object.keys(change).every((key) => state[key] === change[key])) return;
    state = { ...state, ...change };
    onChange(change);
  }

  const note = (name, modes) => output({ note: t(`shells.notes.${name}`), modes });
  const redraw = () => size && current?.askForRedraw(() => size);

  function leaveLink(change) {
    attempt += 1;
    clearTimeout(retryTimer);
    current?.stop();
    current = undefined;
    update({
      attached: false,
      attachOffered: false,
      canAttach: false,
      atLogin: false,
      silent: false,
      error: null,
      ending: null,
      ...change,
    });
  }

  function resumeSoon(error = null) {
    if (Date.now() - attachedAt > STEADY_AFTER_MS) retries = 0;
    attachedAt = Infinity;
    leaveLink({ status: 'resuming', error });
    retryTimer = setTimeout(
      connect,
      RETRY_DELAYS_MS[Math.min(retries, RETRY_DELAYS_MS.length - 1)],
    );
    retries += 1;
  }

  function forgetSession() {
    resumables.forget(state.resumeId);
    everAttached = false;
    update({ resumeId: null });
  }

  const outcomes = {
    attached() {
      if (everAttached) {
        note('resumed', 'takeBack');
        redraw();
      }
      everAttached = true;
      attachedAt = Date.now();
      update({ status: 'connected', everConnected: true, attached: true, blank: false });
    },
    exited() {
      forgetSession();
      leaveLink({ status: 'ended', ending: 'exited' });
    },
    failed({ resuming, user }) {
      // Behind a Linux login the session may only belong to another account.
      if (resuming && user !== 'root@pam') return leaveLink({ status: 'detached', ending: 'gone' });
      forgetSession();
      return resuming
        ? leaveLink({ status: 'ended', ending: 'gone' })
        : update({ dtachFailed: true });
    },
    unanswered: ({ resuming }) => (resuming ? resumeSoon() : outcomes.dropped()),
    dropped() {
      everAttached = false;
      update({ resumeId: null, attached: false });
    },
  };

  const resumable = {
    get id() {
      return state.resumeId;
    },
    wanted: () => !state.dtachFailed && resumables.wanted(),
    begin() {
      update({ resumeId: resumables.begin() });
      return state.resumeId;
    },
  };

  /** A container's console begins by clearing the screen, which would take the last lines with it. */
  function showOpening(chunk) {
    const bytes = atob(chunk).replace(CLEAR_ON_ATTACH, '');
    output(btoa(bytes));
    update({ blank: saysNothing(bytes) });
  }

  function adopt(link) {
    const facts = { resuming: Boolean(state.resumeId), user: link.user };
    if (size) link.resize(size);
    if (!facts.resuming && state.everConnected) note('reconnected', 'reset');
    if (!facts.resuming) update({ status: 'connected', everConnected: true, blank: true });

    current = runLink({
      link,
      node,
      resumable,
      probe,
      output(chunk) {
        if (state.silent) update({ silent: false });
        return state.blank === false ? output(chunk) : showOpening(chunk);
      },
      on: {
        prompt: update,
        outcome: (name) => outcomes[name](facts),
        stall: () => state.status === 'connected' && update({ status: 'stalled' }),
        recover(heardFromShell) {
          // The server is back but this socket may be dead, and a resumable shell loses little.
          if (!heardFromShell && current.resumesItself()) resumeSoon();
          else if (state.status === 'stalled') update({ status: 'connected' });
        },
        // Behind a Linux login, a new link would log the user out.
        doubt: () =>
          current.resumesItself() && facts.user === 'root@pam'
            ? resumeSoon()
            : update({ silent: true }),
        handOver() {
          note('outerShell', 'setAside');
          update({ status: 'connected' });
        },
        end() {
          if (current.resumesItself()) resumeSoon();
          else
            leaveLink(
              state.resumeId ? { status: 'detached' } : { status: 'ended', ending: 'closed' },
            );
        },
      },
    });
  }

  async function connect() {
    leaveLink({
      status: state.resumeId ? 'resuming' : 'connecting',
      error: state.status === 'resuming' ? state.error : null,
    });
    const thisAttempt = attempt;
    try {
      const link = await openLink(() => size);
      if (thisAttempt === attempt) adopt(link);
      else link.close();
    } catch (error) {
      if (thisAttempt !== attempt) return;
      if (state.resumeId && isPassing(error)) resumeSoon(error);
      else leaveLink({ status: 'failed', error });
    }
  }

  return {
    connect,
    redraw,
    close: () => leaveLink({ status: 'ended' }),
    attach: () => current?.attach(),
    reviewResumable: () => current?.review(),

    /** After the phone slept or changed network. */
    check: () => (state.status === 'resuming' && !current ? connect() : current?.check()),

    /** Keys that cannot go now are dropped: sent late, they could land in anything. */
    write: (bytes, typed) => state.status === 'connected' && current.write(bytes, typed),

    resize(newSize) {
      if (size?.cols === newSize.cols && size?.rows === newSize.rows) return;
      size = newSize;
      current?.resize(size);
      update({ size });
    },
  };
}
