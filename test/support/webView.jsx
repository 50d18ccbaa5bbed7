import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const injectJavaScript = jest.fn();

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript, requestFocus() {} }));
  return <View testID="web-view" {...props} />;
}
