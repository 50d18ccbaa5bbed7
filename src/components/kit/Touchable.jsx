import { NavigationContext } from '@react-navigation/native';
import { useContext, useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { isStrayTap } from './strayTaps';

/** The only pressable, so that everything that can be tapped gives the same feedback. */
export default function Touchable({ role = 'button', disabled = false, onPress, style, ...props }) {
  const control = useId();
  const screen = useContext(NavigationContext);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => !isStrayTap({ screen, control }, event) && onPress?.(event)}
      style={({ hovered, pressed }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
