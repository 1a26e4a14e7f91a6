import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { foldReview } from '../../domain/review';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { colors, radii, space } from '../../utils/theme';
import Avatar from '../Avatar';
import Button from '../Button';
import Card from '../Card';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import Stars from './Stars';

/** One review. `inset` is for inside another card. `heading` replaces the author; `action` sits beside it. */
export default function ReviewCard({ review, heading, caption, action, inset = false, children }) {
  const Surface = inset ? View : Card;
  const date = formatDate(review.createdAt);
  return (
    <Surface role="article" style={[styles.card, inset && styles.inset]}>
      <View style={styles.top}>
        {heading ?? <Author review={review} caption={caption} />}
        <View style={styles.action}>{action}</View>
      </View>
      <View style={styles.facts}>
        <Stars value={review.stars} />
        <Text variant="caption">{review.edited ? t('reviews.editedOn', { date }) : date}</Text>
        {Boolean(review.skinType) && (
          <StatusCapsule
            plain
            tone="accent"
            label={t('reviews.skin.tag', { skin: t(`reviews.skin.${review.skinType}`) })}
          />
        )}
        {Boolean(review.isSensitive) && (
          <StatusCapsule plain tone="accent" label={t('reviews.skin.sensitive')} />
        )}
      </View>
      <ReviewText text={review.text} />
      {children}
    </Surface>
  );
}

/** A review's words. A long one shows its opening until the reader asks for the rest, unless it `startsOpen`. */
export function ReviewText({ text, startsOpen = false }) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  const { whole, opening } = foldReview(text);
  return (
    <View>
      <Text variant="supporting" color="body" style={styles.text}>
        {opening === null || isOpen ? whole : `${opening}…`}
      </Text>
      {opening !== null && (
        <Button
          compact
          variant="quiet"
          title={t(isOpen ? 'reviews.less' : 'reviews.more')}
          expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.more}
        />
      )}
    </View>
  );
}

function Author({ review: { displayName, avatarUrl }, caption }) {
  return (
    <View style={styles.author}>
      <Avatar name={displayName} url={avatarUrl} />
      <View style={styles.name}>
        <Text variant="label">{displayName ?? t('reviews.formerUser')}</Text>
        {Boolean(caption) && (
          <Text variant="captionSmall" color="accent">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  inset: { padding: 14, borderRadius: radii.md, backgroundColor: colors.page },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  action: { marginVertical: -space.sm, marginRight: -space.sm },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // Stacked accents would otherwise draw over the neighbouring cards.
  text: { overflow: 'hidden' },
  more: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  name: { flex: 1, alignItems: 'flex-start' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
