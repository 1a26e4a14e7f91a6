import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../utils/theme';

/** `filled` of `count` segments. The words beside it say the same, so screen readers skip it. */
export default function StepMeter({ filled, count }) {
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: count }, (_, position) => (
        <View key={position} style={[styles.segment, position < filled && styles.filled]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: space.xs, borderRadius: radii.pill, backgroundColor: colors.hairline },
  filled: { backgroundColor: colors.primary },
});
