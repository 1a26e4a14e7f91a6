import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, radii, space } from '../../utils/theme';
import Stars from '../reviews/Stars';
import Text from '../Text';

// A listing's text can be a whole ingredient list, which its own screen shows better.
const LISTING_LINES = 6;

/** Each wording that was reported, and the present one when it differs. */
export default function ReportedContent({ reportCase: { reported, current } }) {
  const hasChanged = current && !reported.some((wording) => wording.isCurrent);
  return (
    <>
      {reported.map((wording, position) => (
        <Wording key={position} label={t('reports.queue.asReported')} content={wording} />
      ))}
      {hasChanged && <Wording label={t('reports.queue.current')} content={current} />}
      {!current && <Text variant="caption">{t('reports.queue.deleted')}</Text>}
    </>
  );
}

function Wording({ label, content: { title, text, stars } }) {
  return (
    <View style={styles.wording}>
      <Text variant="eyebrow">{label}</Text>
      <View style={styles.heading}>
        <Text variant="label" style={styles.title}>
          {title ?? t('reviews.formerUser')}
        </Text>
        {Boolean(stars) && <Stars value={stars} />}
      </View>
      <Text variant="note" numberOfLines={stars ? undefined : LISTING_LINES}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wording: { gap: space.xs, padding: space.md, borderRadius: radii.md, backgroundColor: colors.page },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexShrink: 1 },
});
