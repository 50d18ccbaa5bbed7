import { requireOptionalNativeModule } from 'expo';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { WebView } from 'react-native-webview';

// Any other origin would be handed to the phone's browser before it could be refused below.
const ALL_ORIGINS = ['*'];
const onlyOwnPage = ({ url }) => url === 'about:blank';
// The library warns whenever it is given a new array.
const NO_DETECTORS = ['none'];

// The page types through a password field, which Android would offer to a password manager.
const turnOffAutofill = ({ nativeEvent }) =>
  requireOptionalNativeModule('NoAutofill')?.exclude(nativeEvent.target);

/**
 * Hosts a bundled page. Its ref has `send(message)` and `focus()`. `onMessage` gets the page's
 * messages, and `{ type: 'lost' }` when its process has died and a new page is on its way.
 */
export default function WebPage({ ref, html, label, hidden = false, onMessage }) {
  const webView = useRef(null);
  const keyboardRaiser = useRef(null);
  const touched = useRef(false);
  const [generation, setGeneration] = useState(0);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      send: (message) =>
        webView.current?.injectJavaScript(
          `window.receiveFromApp?.(${JSON.stringify(message)});true`,
        ),
      focus() {
        // On Android an untouched page cannot raise the keyboard, only take over one that is up.
        if (!touched.current) keyboardRaiser.current?.focus();
        webView.current?.requestFocus();
      },
    }),
    [],
  );

  function replacePage() {
    touched.current = false;
    onMessage({ type: 'lost' });
    setGeneration((count) => count + 1);
  }

  return (
    <>
      <WebView
        key={generation}
        ref={webView}
        source={source}
        aria-label={label}
        style={styles.page}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={onlyOwnPage}
        onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
        onLoad={turnOffAutofill}
        onTouchStart={() => (touched.current = true)}
        onRenderProcessGone={replacePage}
        onContentProcessDidTerminate={replacePage}
        keyboardDisplayRequiresUserAction={false}
        hideKeyboardAccessoryView
        textZoom={100}
        minimumFontSize={1}
        scrollEnabled={false}
        bounces={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        automaticallyAdjustContentInsets={false}
        allowsLinkPreview={false}
        dataDetectorTypes={NO_DETECTORS}
        saveFormDataDisabled
      />
      {Platform.OS === 'android' && !hidden && (
        <TextInput
          ref={keyboardRaiser}
          secureTextEntry
          importantForAutofill="no"
          importantForAccessibility="no"
          style={styles.unseen}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
