import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, radii, space } from '../../utils/theme';
import { ReviewText } from '../reviews/ReviewCard';
import Stars from '../reviews/Stars';
import Text from '../Text';

/** Each wording that was reported, and the present one when it differs. */
export default function ReportedContent({ reportCase: { reported, unkeptCount, current } }) {
  const hasChanged = current && !reported.some((wording) => wording.isCurrent);
  return (
    <>
      {reported.map((wording, position) => (
        <Wording key={position} label={t('reports.queue.asReported')} content={wording} />
      ))}
      {unkeptCount > 0 && <Text variant="caption">{t('reports.queue.unkept', { count: unkeptCount })}</Text>}
      {hasChanged && <Wording label={t('reports.queue.current')} content={current} />}
      {!current && <Text variant="caption">{t('reports.queue.deleted')}</Text>}
    </>
  );
}

/** One version of a review or listing, under a `label`. */
export function Wording({ label, content: { title, text, stars } }) {
  return (
    <View style={styles.wording}>
      <Text variant="eyebrow">{label}</Text>
      <View style={styles.heading}>
        <Text variant="label" style={styles.title}>
          {title ?? t('reviews.formerUser')}
        </Text>
        {Boolean(stars) && <Stars value={stars} />}
      </View>
      {/* A review is judged whole. A listing's text can be a long ingredient list. */}
      <ReviewText text={text} startsOpen={Boolean(stars)} />
    </View>
  );
}

const styles = StyleSheet.create({
  wording: { gap: space.xs, padding: space.md, borderRadius: radii.md, backgroundColor: colors.page },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexShrink: 1 },
});
