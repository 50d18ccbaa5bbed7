import '../shared/page.css';
import './vnc.css';
import { listen, post } from '../shared/bridge';
import { watchGestures } from '../shared/gestures';
import { createKeyboard } from '../shared/keyboard';
import { hasKey } from './keysyms';
import { createMouse } from './mouse';
import { touchControls } from './touch';
import { createTypist } from './typist';
import { createView } from './view';
import { startViewer } from './viewer';

const RING_FADE_MS = 350;

const addBox = (parent, className) =>
  parent.appendChild(Object.assign(document.createElement('div'), { className }));
const stage = addBox(document.body, 'stage');
const picture = addBox(stage, 'picture');
const ring = addBox(stage, 'touch-ring');
let viewer;

const view = createView(stage, picture, (facts) => post('view', facts));
const typist = createTypist({
  sendKey: (keysym, down) => viewer.sendKey(keysym, down),
  onProgress: (progress) => post('typing', progress),
});

// Keys are never kept for later, when they could reach another program.
let live = false;
const keyboard = createKeyboard((press) => {
  if (!live) post('notConnected');
  else if (!hasKey(press.key)) post('noKey', { key: press.key });
  else typist.press(press);
});

function setLive(now) {
  live = now;
  picture.classList.toggle('frozen', !live);
  viewer.allowInput(live);
  if (live) stage.inert = false;
  else typist.dropAll();
}

function markTouch({ x, y }, kind) {
  // A click can move the guest's focus, and the rest of a text with it.
  typist.stopText();
  Object.assign(ring.style, { left: `${x}px`, top: `${y}px` });
  ring.animate({ opacity: [1, 0] }, RING_FADE_MS);
  if (kind === 'hold') post('held');
}

const askForKeyboard = () => post('keyboardRequest');

// There is nothing to touch before the first picture.
stage.inert = true;
window.addEventListener(
  'pointerup',
  ({ pointerType }) => pointerType === 'mouse' && askForKeyboard(),
);
watchGestures(
  stage,
  touchControls({
    view,
    mouse: createMouse(() => picture.querySelector('canvas')),
    onMark: markTouch,
    onTapBeside: askForKeyboard,
  }),
);

listen({
  ...keyboard.handlers,
  look({ ground, accent, outline }) {
    document.body.style.background = ground;
    document.body.style.setProperty('--accent', accent);
    document.body.style.setProperty('--outline', outline);
  },
  open(link) {
    viewer = startViewer(picture, link, view.setRemoteSize);
  },
  receive: ({ data }) => viewer.receive(data),
  live: (message) => setLive(message.live),
  close() {
    setLive(false);
    viewer.stop();
  },
  type: ({ text }) => (live ? typist.type(text) : post('notConnected')),
  stopTyping: typist.stopText,
  fit: view.fit,
});
