import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';

// Gives the page the bridge that a phone's web view would.
// Chromium slows down a large message on purpose unless its origin is read before its data.
const BRIDGE = `<script>
window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };
addEventListener('message', (event) => {
  if (event.origin === ${JSON.stringify(location.origin)}) window.receiveFromApp?.(event.data);
});
</script>`;

const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0 };

export default function WebPage({ ref, html, label, hidden = false, onMessage }) {
  const frame = useRef(null);
  const document = useMemo(() => html.replace('<body>', `<body>${BRIDGE}`), [html]);
  const receive = useEffectEvent(onMessage);

  useImperativeHandle(
    ref,
    () => ({
      send: (message) => frame.current?.contentWindow.postMessage(message, '*'),
      focus: () => frame.current?.focus(),
    }),
    [],
  );

  useEffect(() => {
    const listener = ({ source, data }) =>
      source === frame.current?.contentWindow && receive(JSON.parse(data));
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  // At a computer people start typing without a click. The first character brings the focus over.
  useEffect(() => {
    function listener(event) {
      const { key, target } = event;
      const elsewhere =
        target.matches('input, textarea') || frame.current.closest('[aria-hidden=true]');
      if (elsewhere || !/^\S$/u.test(key) || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      frame.current.contentWindow.postMessage({ type: 'key', key }, '*');
      receive({ type: 'keyboardRequest' });
    }
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);

  return (
    <iframe
      ref={frame}
      title={label}
      inert={hidden}
      sandbox="allow-scripts"
      srcDoc={document}
      style={FILL}
    />
  );
}
