import { createBacklog } from './backlog';
import { modeChanges, restoreModes, watchModes } from './modes';

/**
 * Draws the app's items on a terminal, in order. An item is output as base64, or has any of:
 *   modes    the name of a change in modes.js
 *   note     a line of the app's own
 *   replay   whether what follows is old output
 *   size     the size for which that old output was written
 */
export function createOutput(terminal, { skippedNote, onModes, onReplayEnd }) {
  let modesOn = [];
  let restoring = false;
  let replaying = false;

  function noteLine(text) {
    const freshLine = terminal.buffer.active.cursorX > 0 ? '\r\n' : '';
    return `\x18\x1b[0m${freshLine}\x1b[33m── ${text} ──\x1b[0m\r\n`;
  }

  function setReplaying(on) {
    replaying = on;
    if (!on) onReplayEnd();
  }

  const backlog = createBacklog(terminal, () => noteLine(skippedNote()));
  const changes = modeChanges(terminal, () => modesOn);
  watchModes(terminal, (modes) => onModes((modesOn = modes)));

  function write(items) {
    for (const item of items) {
      const { modes, note, replay, size } = item;
      if (modes) backlog.addStep(changes[modes]);
      if (note) backlog.addStep(() => noteLine(note));
      if (size) backlog.addStep(() => terminal.resize(size.cols, size.rows));
      if (replay !== undefined) backlog.addStep(() => setReplaying(replay));
      if (typeof item === 'string') backlog.add(atob(item));
    }
  }

  return {
    write,
    hurry: backlog.hurry,

    /** The terminal must not answer the queries in old output: the answers would arrive as keys. */
    isReplay: () => restoring || replaying,

    /** Draws what an earlier page had shown. */
    restore(items, modes) {
      restoring = true;
      write(items);
      backlog.addStep(() => restoreModes(modes));
      backlog.addStep(() => {
        restoring = false;
        onReplayEnd();
      });
    },
  };
}
