import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors } from '../utils/theme';

/** An Ionicons glyph, hidden from screen readers. Its box holds its place while the font loads. */
export default function Icon({ name, size = 20, color = 'accent', style }) {
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }, style]}>
      <Ionicons name={name} size={size} color={colors[color] ?? color} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
