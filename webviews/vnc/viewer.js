import RFB from '@novnc/novnc';
import { post } from '../shared/bridge';
import { createChannel } from './channel';

/** noVNC on one link. Its last picture stays behind, until the next link has one of its own. */
export function startViewer(picture, { id, password }, onSize) {
  const channel = createChannel((data) => post('send', { id, data }));
  const rfb = new RFB(picture, channel, { credentials: { password } });
  Object.assign(rfb, { scaleViewport: true, focusOnClick: false, background: 'none' });
  let open = true;

  const canvas = picture.lastElementChild.querySelector('canvas');
  new MutationObserver(() => onSize(canvas)).observe(canvas, {
    attributeFilter: ['width', 'height'],
  });

  rfb.addEventListener('connect', () => {
    picture.querySelector(':scope > canvas')?.remove();
    post('opened', { id });
  });
  rfb.addEventListener('disconnect', () => {
    open = false;
    if (canvas.width > 0) picture.prepend(canvas);
    post('closed', { id });
  });

  return {
    receive: channel.receive,
    sendKey: (keysym, down) => rfb.sendKey(keysym, null, down),
    allowInput: (allowed) => (rfb.viewOnly = !allowed),
    stop: () => open && rfb.disconnect(),
  };
}
