import { Pressable, StyleSheet } from 'react-native';

/** The base of everything that can be tapped: it dims when pressed and when disabled. */
export default function Touchable({ role = 'button', disabled, style, ...rest }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
