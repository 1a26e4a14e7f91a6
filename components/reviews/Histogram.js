import { StyleSheet, View } from 'react-native';
import { STARS } from '../../domain/review';
import { t } from '../../i18n';
import { colors, radii, sizes, space } from '../../utils/theme';
import Icon from '../Icon';
import Pressable from '../Pressable';
import Text from '../Text';

const BAR_HEIGHT = 56;
const LEAST_FILL = 4;

/** How many reviews gave each number of stars. Upright bars leave each one a thumb's width as a filter. */
export default function Histogram({ counts, selected, onSelect }) {
  const tallest = Math.max(...counts);
  return (
    <View role="group" aria-label={t('reviews.histogram')} style={styles.bars}>
      {STARS.map((stars, index) => {
        const count = counts[index];
        const isSelected = stars === selected;
        const height = count === 0 ? 0 : Math.max(LEAST_FILL, (BAR_HEIGHT * count) / tallest);
        return (
          <Pressable
            key={stars}
            role="checkbox"
            label={t('reviews.bar', { stars, count })}
            checked={isSelected}
            haptic="tick"
            onPress={() => onSelect(isSelected ? undefined : stars)}
            style={[styles.bar, isSelected && styles.selected]}
          >
            <Text variant="captionSmall" numberOfLines={1} adjustsFontSizeToFit>
              {count}
            </Text>
            <View style={styles.track}>
              <View style={[styles.fill, { height }]} />
            </View>
            <View style={styles.legend}>
              <Text variant="badge" color={isSelected ? 'accent' : 'heading'}>
                {stars}
              </Text>
              <Icon name="star" size={10} color={isSelected ? 'accent' : 'chevron'} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexGrow: 1, flexShrink: 1, flexBasis: STARS.length * sizes.touch, flexDirection: 'row' },
  bar: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  track: {
    width: space.xl,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.xs,
    backgroundColor: colors.inset,
  },
  fill: { backgroundColor: colors.primary },
  legend: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
