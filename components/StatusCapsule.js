import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../utils/theme';
import Icon from './Icon';
import Text from './Text';

/** A state in a word, led by `icon` or a dot. `plain` has neither, for tags. */
export default function StatusCapsule({ label, tone = 'neutral', icon, plain = false, style }) {
  const { text, wash } = tones[tone];
  return (
    <View style={[styles.hug, style]}>
      <View style={[styles.capsule, { backgroundColor: wash }]}>
        {icon && <Icon name={icon} size={14} color={text} />}
        {!icon && !plain && <View style={[styles.dot, { backgroundColor: text }]} />}
        <Text variant="badge" color={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%' },
  capsule: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
