import { hasRetriedEnough, retryDelay, wasSteady } from '@/src/console/shared/backOff';
import { watchLink } from '@/src/console/shared/linkWatch';
import { pause } from '@/src/domain/pause';
import { ProxmoxError } from '@/src/proxmox/errors';
import { TIMEOUT_MS } from '@/src/proxmox/transport';

const ANSWER_WITHIN_MS = 6000;

/**
 * A VNC console's life across its links, carrying bytes between each and the page.
 * `onChange` gets `{ status, error }`: connecting, connected, stalled, reconnecting, ended or failed.
 * `outlivesLink` is true of a guest's screen, and false of a node's shell, which a new link replaces.
 */
export function createVncConsole({ openLink, outlivesLink, toPage, onChange }) {
  let id = 0;
  let state;
  let link;
  let watch;
  let timer;
  let connectedAt;
  // A console that has never opened is not tried again.
  let retries = Infinity;

  function update(status, error = null) {
    state = { status, error };
    onChange(state);
  }

  function setLive(live) {
    toPage({ type: 'live', live });
    update(live ? 'connected' : 'stalled');
  }

  function leaveLink() {
    id += 1;
    clearTimeout(timer);
    watch?.stop();
    link?.close();
    if (link) toPage({ type: 'close' });
    link = watch = undefined;
  }

  function lose(error = new ProxmoxError('consoleRefused')) {
    const wasConnected = Boolean(watch);
    leaveLink();
    if (wasConnected && !outlivesLink) return update('ended');
    if (wasConnected && wasSteady(connectedAt, Date.now())) retries = 0;
    if (hasRetriedEnough(retries) || error.consoleBlocker)
      return wasConnected ? update('ended') : update('failed', error);
    timer = setTimeout(open, retryDelay(retries));
    retries += 1;
    return update('reconnecting');
  }

  async function open() {
    leaveLink();
    const mine = id;
    try {
      const opened = await openLink();
      if (mine !== id) return opened.close();
      link = opened;
      timer = setTimeout(() => lose(new ProxmoxError('timeout')), TIMEOUT_MS);
      toPage({ type: 'open', id, password: link.password });
      for (let data; (data = await opened.read()) !== null && mine === id;) {
        watch?.heard();
        toPage({ type: 'receive', data });
      }
      return mine === id && lose();
    } catch (error) {
      return mine === id && lose(error);
    }
  }

  /** Any answer cancels the probe before it ends, so it always returns false. */
  async function probe() {
    link.keepAlive();
    await pause(ANSWER_WITHIN_MS);
    return false;
  }

  const fromPage = {
    opened() {
      clearTimeout(timer);
      if (outlivesLink && state.status === 'connecting') retries = 0;
      connectedAt = Date.now();
      watch = watchLink({
        link,
        probe,
        onStall: () => (outlivesLink ? lose() : setLive(false)),
        onRecover: () => setLive(true),
      });
      setLive(true);
    },
    // The page asks for more after every picture, so even an untouched screen is watched.
    send({ data }) {
      link.send(data);
      watch?.typed();
    },
    closed: () => lose(),
  };

  function connect() {
    retries = Infinity;
    update('connecting');
    open();
  }

  return {
    connect,
    close: leaveLink,
    stall: () => watch?.stall(),

    /** What the page meant for an earlier link never reaches this one. */
    onMessage: (message) => link && message.id === id && fromPage[message.type](message),

    /** After the phone slept or changed network. */
    check() {
      const gaveUp = ['ended', 'failed'].includes(state.status) && !state.error?.consoleBlocker;
      if (gaveUp && outlivesLink) connect();
      else watch?.check();
    },
  };
}
