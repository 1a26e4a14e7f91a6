import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../utils/theme';
import Icon from './Icon';

/** A glyph on a tinted tile, or on a disc when `round`. */
export default function IconWell({ icon, size = 28, tone = 'accent', round = false, style }) {
  const { text, wash } = tones[tone];
  const tileRadius = size > 32 ? radii.md : radii.sm;
  const shape = { width: size, height: size, borderRadius: round ? radii.pill : tileRadius };
  return (
    <View style={[styles.well, shape, { backgroundColor: wash }, style]}>
      <Icon name={icon} size={Math.max(16, Math.round(size * 0.46))} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center' },
});
