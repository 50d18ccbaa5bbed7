export const post = (type, facts) =>
  window.ReactNativeWebView.postMessage(JSON.stringify({ type, ...facts }));

/** Hands each of the app's messages to the handler that its type names, and tells the app so. */
export function listen(handlers) {
  window.receiveFromApp = (message) => handlers[message.type](message);
  post('ready');
}
