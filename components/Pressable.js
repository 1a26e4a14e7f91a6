import { router } from 'expo-router';
import { Pressable as NativePressable, Platform, StyleSheet } from 'react-native';
import { haptics } from '../utils/haptics';

/**
 * Everything that can be tapped is built on this. `label` is required; `href` opens a screen.
 * In a browser a name must hold all of the control's visible text, so one with several lines is `namedByContent`.
 */
export default function Pressable({
  label,
  namedByContent = false,
  role = 'button',
  href,
  onPress,
  haptic = 'light',
  disabled = false,
  busy,
  checked,
  selected,
  expanded,
  style,
  pressedStyle,
  ...props
}) {
  if (__DEV__ && !label) throw new Error('A Pressable needs a label');
  const isInert = Boolean(disabled || busy);

  function press(event) {
    if (haptic) haptics[haptic]();
    onPress?.(event);
    if (href) router.navigate(href);
  }

  // react-native-web answers the space bar on buttons only.
  function pressOnSpace(event) {
    if (event.key !== ' ' || isInert) return;
    event.preventDefault();
    press(event);
  }

  return (
    <NativePressable
      role={role}
      aria-label={namedByContent && Platform.OS === 'web' ? undefined : label}
      aria-busy={busy}
      aria-checked={checked}
      aria-selected={selected}
      aria-expanded={expanded}
      disabled={isInert}
      onPress={press}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      style={({ pressed }) => [style, pressed && [styles.pressed, pressedStyle], disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
