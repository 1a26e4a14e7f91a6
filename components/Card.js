import { StyleSheet, View } from 'react-native';
import { space, surfaces, tones } from '../utils/theme';
import Pressable from './Pressable';

/** A white panel, or a tinted one with `tone`. With `onPress` or `href` it is a button and needs a `label`. */
export default function Card({ tone, padded = true, row = false, style, ...props }) {
  const isButton = Boolean(props.onPress || props.href);
  const Surface = isButton ? Pressable : View;
  const tint = tone && {
    backgroundColor: tones[tone].wash,
    borderColor: tones[tone].edge,
    boxShadow: 'none',
  };
  return (
    <Surface
      style={[styles.card, padded ? styles.padded : styles.flush, row && styles.row, tint, style]}
      {...(isButton && { namedByContent: true })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: surfaces.card,
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
});
