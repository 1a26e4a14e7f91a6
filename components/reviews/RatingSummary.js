import { StyleSheet, View } from 'react-native';
import { formatAverage, ratingOf } from '../../domain/review';
import { useSkinRatings } from '../../hooks/useReviews';
import { useSkinTypes } from '../../hooks/useSkinProfile';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Pill from '../Pill';
import Text from '../Text';
import Histogram from './Histogram';
import Stars from './Stars';
import { spokenRating, writtenRating } from './wording';

const UNRATED = ratingOf([0, 0, 0, 0, 0]);

/** The average and histogram, of everyone or of one skin type, with the controls that set `filter`. */
export default function RatingSummary({ product, filter, onFilter }) {
  const skinRatings = useSkinRatings(product.id);
  const { skinTypes, ownSkinType } = useSkinTypes();
  const ratingFor = (skinType) => skinRatings?.find((rating) => rating.skinType === skinType) ?? UNRATED;
  const shown = filter.skinType ? ratingFor(filter.skinType) : product;
  const offered = skinTypes.filter(
    (skinType) =>
      skinType === filter.skinType ||
      ratingFor(skinType).ratingCount > 0 ||
      (skinRatings && skinType === ownSkinType),
  );

  function skinLabel(skinType) {
    const name = t(`reviews.skin.${skinType}`);
    const skin = skinType === ownSkinType ? t('reviews.skin.yours', { skin: name }) : name;
    return t('reviews.skin.option', { skin, rating: writtenRating(ratingFor(skinType)) });
  }

  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <View accessible role="img" aria-label={spokenRating(shown)} style={styles.average}>
          <Text variant="display">{shown.ratingCount > 0 ? formatAverage(shown.ratingAvg) : '–'}</Text>
          <Stars decorative value={shown.ratingAvg} size={12} />
          <Text variant="captionSmall">{t('reviews.count', { count: shown.ratingCount })}</Text>
        </View>
        <Histogram
          counts={shown.ratingHistogram}
          selected={filter.stars}
          onSelect={(stars) => onFilter({ ...filter, stars })}
        />
      </View>
      {offered.length > 0 && (
        <View role="group" aria-label={t('reviews.skin.filter')} style={styles.skinTypes}>
          <Text variant="labelSmall" style={styles.caption}>
            {t('reviews.skin.filter')}
          </Text>
          {offered.map((skinType) => (
            <Pill
              key={skinType}
              label={skinLabel(skinType)}
              selected={skinType === filter.skinType}
              onPress={() =>
                onFilter({ ...filter, skinType: skinType === filter.skinType ? undefined : skinType })
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  average: { flexGrow: 1, alignItems: 'center', gap: space.xs },
  caption: { width: '100%', paddingVertical: space.xs },
  skinTypes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
