import { StyleSheet, View } from 'react-native';
import { STARS } from '../../domain/review';
import { t } from '../../i18n';
import { sizes, space } from '../../utils/theme';
import FieldError from '../FieldError';
import Icon from '../Icon';
import Pressable from '../Pressable';
import Text from '../Text';

/** Five stars that are radio buttons to a screen reader. `value` is null until one is chosen. */
export default function StarInput({ value, onChange, error }) {
  return (
    <View style={styles.field}>
      <Text variant="labelSmall">{t('reviews.editor.rating')}</Text>
      <View role="radiogroup" aria-label={t('reviews.editor.rating')} style={styles.stars}>
        {STARS.map((stars) => (
          <Pressable
            key={stars}
            role="radio"
            label={t('reviews.stars', { count: stars })}
            checked={stars === value}
            haptic="tick"
            onPress={() => onChange(stars)}
            style={styles.star}
          >
            <Icon
              name={stars <= value ? 'star' : 'star-outline'}
              size={36}
              color={stars <= value ? 'star' : 'chevron'}
            />
          </Pressable>
        ))}
      </View>
      <Text variant="label" color={value ? 'accent' : 'meta'}>
        {t(value ? `reviews.editor.starWords.${value}` : 'reviews.editor.ratingPrompt')}
      </Text>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: space.xxs },
  stars: { flexDirection: 'row' },
  star: { width: sizes.control, height: sizes.control, alignItems: 'center', justifyContent: 'center' },
});
