import { t } from '../../i18n';
import IconButton from '../IconButton';
import Notice from '../Notice';
import PendingWrite from '../PendingWrite';
import Text from '../Text';
import ReviewCard from './ReviewCard';

/** The user's review as they last left it, with why it is hidden and how its `pending` write stands. */
export default function OwnReview({ review, pending, editLabel = t('reviews.edit'), ...card }) {
  const href = `/product/${review.productId}/review`;
  return (
    <ReviewCard
      review={review}
      caption={t('reviews.yours')}
      action={<IconButton icon="create-outline" color="accent" label={editLabel} href={href} />}
      {...card}
    >
      {Boolean(review.hiddenBy) && <HiddenNotice review={review} />}
      {pending?.command === 'review.delete' && <Text variant="labelSmall">{t('reviews.deleting')}</Text>}
      <PendingWrite entry={pending} />
    </ReviewCard>
  );
}

function HiddenNotice({ review: { hiddenBy, hiddenReason } }) {
  return (
    <Notice
      tone="waiting"
      icon="eye-off-outline"
      title={t(`reviews.hidden.${hiddenBy}`)}
      message={t(`reviews.hidden.${hiddenBy}Message`, { reason: t(`reports.reason.${hiddenReason}`) })}
      actions={[
        { title: t('reports.standards.title'), href: '/standards' },
        hiddenBy === 'moderator' && { title: t('reviews.hidden.appeal'), href: '/tickets/new' },
      ]}
    />
  );
}
