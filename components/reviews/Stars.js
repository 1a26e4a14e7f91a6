import { StyleSheet, View } from 'react-native';
import { STARS } from '../../domain/review';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Icon from '../Icon';

function glyphOf(position, value) {
  if (value >= position - 0.25) return 'star';
  return value >= position - 0.75 ? 'star-half' : 'star-outline';
}

/** Five stars filled to the nearest half. `decorative` is for when words beside them give the figure. */
export default function Stars({ value, size = 14, decorative = false }) {
  const spoken = { accessible: true, role: 'img', 'aria-label': t('reviews.stars', { count: value }) };
  return (
    <View {...(!decorative && spoken)} style={styles.stars}>
      {STARS.map((position) => (
        <Icon
          key={position}
          name={glyphOf(position, value)}
          size={size}
          color={value > 0 ? 'star' : 'outline'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: space.xxs },
});
