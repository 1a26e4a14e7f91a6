import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme';
import Icon from '../Icon';
import Text from '../Text';
import Stars from './Stars';
import { spokenRating, writtenRating } from './wording';

/** A product's average and count. `compact` draws one star instead of five, for cards. */
export default function RatingLine({ product, compact = false }) {
  const isRated = product.ratingCount > 0;
  return (
    <View accessible role="img" aria-label={spokenRating(product)} style={styles.line}>
      {compact && isRated && <Icon name="star" size={13} color="star" />}
      {!compact && <Stars decorative value={product.ratingAvg} />}
      <Text
        variant={compact ? 'captionSmall' : 'label'}
        color={isRated ? 'body' : 'meta'}
        style={styles.words}
      >
        {writtenRating(product)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
