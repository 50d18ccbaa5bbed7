import { gridOf } from './geometry';
import { turnWheel, wantsMouse } from './pointer';

// The share of its speed that a fling keeps each millisecond: as on iOS, and less in a program.
const GLIDE = { scrollback: 0.998, program: 0.99 };
const SLOWEST_GLIDE = 0.05;
const LINES_PER_NOTCH = 3;

const programScrolls = (terminal) =>
  wantsMouse(terminal) || terminal.buffer.active.type === 'alternate';

/** Drags and flings. They move the scrollback, or the program when one has the whole screen. */
export function createScrolling(getTerminal) {
  let leftOver = 0;
  let speed = 0;
  let caughtSpeed = 0;
  let frame;

  /** Returns false on reaching an end of the scrollback. */
  function scrollBy(pixels, point) {
    const terminal = getTerminal();
    const stepHeight = gridOf(terminal).cellHeight * (wantsMouse(terminal) ? LINES_PER_NOTCH : 1);
    leftOver += pixels;
    const steps = Math.trunc(leftOver / stepHeight);
    leftOver -= steps * stepHeight;

    if (programScrolls(terminal) || steps === 0) {
      for (let count = 0; count < Math.abs(steps); count += 1)
        turnWheel(terminal, Math.sign(steps), point);
      return true;
    }
    const before = terminal.buffer.active.viewportY;
    terminal.scrollLines(steps);
    return terminal.buffer.active.viewportY !== before;
  }

  function stop() {
    cancelAnimationFrame(frame);
    speed = 0;
  }

  function glide(point, since) {
    frame = requestAnimationFrame((now) => {
      const kept = GLIDE[programScrolls(getTerminal()) ? 'program' : 'scrollback'];
      const before = speed;
      speed *= kept ** Math.max(0, now - since);
      // The exact distance, so that a fling goes as far however few frames it gets.
      const pixels = (speed - before) / Math.log(kept);
      if (Math.abs(before) > SLOWEST_GLIDE && scrollBy(pixels, point)) glide(point, now);
      else stop();
    });
  }

  return {
    stop,
    /** Whether the touch under way began by stopping a fling. */
    caughtFling: () => caughtSpeed !== 0,
    gestures: {
      touch() {
        caughtSpeed = speed;
        leftOver = 0;
        stop();
      },
      drag: (step, point) => scrollBy(-step.y, point),
      dragEnd(velocity, point) {
        // Flings in one direction add up, which makes 10,000 lines a few swipes.
        speed = -velocity.y + (caughtSpeed * velocity.y < 0 ? caughtSpeed : 0);
        glide(point, performance.now());
      },
    },
  };
}
