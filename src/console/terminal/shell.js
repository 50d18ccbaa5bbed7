import { shallow } from 'zustand/shallow';
import { watchLink } from '@/src/console/shared/linkWatch';
import { utf8Bytes } from '@/src/domain/utf8Bytes';
import { t } from '@/src/strings';
import { initialState, transition, viewOf } from './machine';
import { createLinkReader } from './nodeProtocol';

// In inserted text they would act as keys, and a line break would run it.
const CONTROLS = /[\0-\x1f\x7f-\x9f]/g;

function forPage(item) {
  if (typeof item === 'string') return btoa(item);
  return item.note ? { ...item, note: t(`shells.notes.${item.note}`) } : item;
}

function loginFor(link, savedLogin) {
  if (link.user === 'root@pam') return 'unneeded';
  return savedLogin ? 'saved' : 'manual';
}

/**
 * Runs one shell's state machine: it turns its link and timers into events, and carries out effects.
 *
 * `start` is `{ guest, resumeId, insert }`. `output` takes items for the page, and `onChange` the
 * machine's view. `app` is everything else that a shell needs: see actions/terminal/shellServices.js.
 */
export function createShell({ start, app, output, onChange }) {
  let state = initialState({
    ...start,
    insert: utf8Bytes(start.insert?.replace(CONTROLS, ' ') ?? ''),
  });
  let view;
  /** The link in use or being opened: `{ link, watch, savedLogin }`. */
  let current = {};
  const timers = new Map();
  const events = [];
  const idleQuestions = [];

  async function openLink() {
    const mine = current;
    const tell = (type, facts) => current === mine && dispatch({ type, ...facts });
    let link;
    try {
      [link, mine.savedLogin] = await Promise.all([
        app.openLink(() => state.size),
        app.readLogin(),
      ]);
    } catch (error) {
      return tell('refused', { error });
    }
    if (current !== mine) return link.close();

    mine.link = link;
    mine.watch = watchLink({
      link,
      probe: app.probe,
      onStall: () => tell('stalled'),
      onRecover: () => tell('recovered'),
      onSilence: () => tell('silent'),
    });
    const token = app.randomToken();
    const read = createLinkReader(token);
    tell('opened', {
      token,
      wanted: app.wantsResumable(),
      asciiOnly: app.isOtherNode(),
      login: loginFor(link, mine.savedLogin),
    });
    for (let chunk; current === mine && (chunk = await link.read()) !== null;) {
      mine.watch.heard();
      read(chunk).forEach((event) => tell(event.type, event));
    }
    return tell('closed');
  }

  const effects = {
    openLink,
    dispatch,
    closeLink() {
      timers.forEach((timer) => clearTimeout(timer));
      current.watch?.stop();
      current.link?.close();
      current = {};
      effects.reportIdle(false);
    },
    setTimer(type, ms) {
      clearTimeout(timers.get(type));
      timers.set(
        type,
        setTimeout(() => dispatch({ type }), ms),
      );
    },
    write: (bytes) => current.link.write(bytes),
    resize: (size) => current.link.resize(size),
    watchKeys: (owesAnswer) => current.watch.typed(owesAnswer),
    checkLink: () => current.watch.check(),
    sendLogin: (part) => current.link.write(utf8Bytes(`${current.savedLogin[part]}\r`)),
    show: (items) => items.length > 0 && output(items.map(forPage)),
    reportIdle: (idle) => idleQuestions.splice(0).forEach((answer) => answer(idle)),
    forgetLogin: app.forgetLogin,
    rememberShell: app.rememberShell,
    forgetShell: app.forgetShell,
    noteCommand: app.noteCommand,
    closeTab: app.closeTab,
  };

  /** An event that an effect causes waits until the one before it is done. */
  function dispatch(event) {
    if (events.push(event) > 1) return;
    try {
      for (let index = 0; index < events.length; index += 1) {
        state = transition(state, { ...events[index], now: Date.now() });
        state.effects.forEach(([name, ...values]) => effects[name](...values));
      }
    } finally {
      events.length = 0;
    }
    const before = view;
    view = viewOf(state);
    if (!shallow(before, view)) onChange(view);
  }

  return {
    /** Takes an event from the user, the app or the page. The machine's tables list them. */
    send: (type, facts) => dispatch({ type, ...facts }),

    /** Whether it is certain that nothing runs in the shell. */
    isIdle: () =>
      new Promise((resolve) => {
        idleQuestions.push(resolve);
        dispatch({ type: 'inspect' });
      }),
  };
}
