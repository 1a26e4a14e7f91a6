import { StyleSheet, View } from 'react-native';
import { formatAverage, ratingGroup, ratingOf } from '../../domain/review';
import { useSkinTypes } from '../../hooks/useSkinProfile';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Pill from '../Pill';
import Text from '../Text';
import Histogram from './Histogram';
import Stars from './Stars';
import { spokenRating, writtenRating } from './wording';

const UNRATED = ratingOf([0, 0, 0, 0, 0]);

/** The average and histogram, of everyone or of one kind of skin, with the controls that set `filter`. */
export default function RatingSummary({ ratings, filter, onFilter }) {
  const { skinTypes, ownSkinType } = useSkinTypes();
  const ratingFor = (changes) => ratings[ratingGroup({ ...filter, ...changes })] ?? UNRATED;
  const shown = ratingFor({});
  const offered = skinTypes.filter(
    (skinType) => ratings[skinType] || skinType === filter.skinType || skinType === ownSkinType,
  );
  const offersSensitive = Boolean(ratings.sensitive || filter.isSensitive);

  function skinLabel(skinType) {
    const name = t(`reviews.skin.${skinType}`);
    const skin = skinType === ownSkinType ? t('reviews.skin.yours', { skin: name }) : name;
    return t('reviews.skin.option', { skin, rating: writtenRating(ratingFor({ skinType })) });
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
      {(offered.length > 0 || offersSensitive) && (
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
          {offersSensitive && (
            <Pill
              label={t('reviews.skin.option', {
                skin: t('reviews.skin.sensitive'),
                rating: writtenRating(ratingFor({ isSensitive: true })),
              })}
              selected={Boolean(filter.isSensitive)}
              onPress={() => onFilter({ ...filter, isSensitive: filter.isSensitive ? undefined : true })}
            />
          )}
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
