import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../utils/theme';

/** `share` runs from 0 to 1. */
export default function ProgressBar({ label, share }) {
  const percent = Math.floor(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.card },
  fill: { height: '100%', backgroundColor: tones.progress.text },
});
