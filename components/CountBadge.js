import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../utils/theme';
import { BAR_TEXT_SCALE } from '../utils/typography';
import Text from './Text';

/** A count, or a `dot` in its place; nothing at zero. The control that holds it says the count in its label. */
export default function CountBadge({ count, dot = false, style }) {
  if (!count) return null;
  if (dot) return <View aria-hidden style={[styles.dot, style]} />;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="tab" color="onDark" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const mark = { borderRadius: radii.pill, backgroundColor: colors.accent };

const styles = StyleSheet.create({
  dot: { ...mark, width: 12, height: 12, borderWidth: 2, borderColor: colors.card },
  badge: {
    ...mark,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
