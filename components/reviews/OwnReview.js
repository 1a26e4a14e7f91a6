import { useState } from 'react';
import { discardWrite } from '../../hooks/useOutbox';
import { conflictOf, deleteReview, overrideConflict, useOwnReview } from '../../hooks/useOwnReviews';
import { t } from '../../i18n';
import { toastError } from '../../stores/toast';
import ConfirmSheet from '../ConfirmSheet';
import IconButton from '../IconButton';
import Notice from '../Notice';
import PendingWrite from '../PendingWrite';
import Text from '../Text';
import ReviewCard from './ReviewCard';
import ReviewConflict from './ReviewConflict';

/** The user's review of a `product` as they last left it, with why it is hidden and how its `pending` write stands. */
export default function OwnReview({ product, review, pending, editLabel = t('reviews.edit'), ...card }) {
  const conflict = conflictOf(pending);
  const edit = (
    <IconButton
      icon="create-outline"
      color="accent"
      label={editLabel}
      href={`/product/${product.id}/review`}
    />
  );
  return (
    <ReviewCard review={review} caption={t('reviews.yours')} action={!product.withdrawn && edit} {...card}>
      {review.helpfulCount > 0 && (
        <Text variant="caption">{t('reviews.helpfulCount', { count: review.helpfulCount })}</Text>
      )}
      {product.withdrawn ? (
        <WithdrawnNotice product={product} />
      ) : (
        <HiddenNotice product={product} review={review} />
      )}
      {conflict ? (
        <Choice pending={pending} theirs={conflict.review} />
      ) : (
        <>
          {pending?.command === 'review.delete' && <Text variant="labelSmall">{t('reviews.deleting')}</Text>}
          <PendingWrite entry={pending} />
        </>
      )}
    </ReviewCard>
  );
}

function Choice({ pending, theirs }) {
  const isDelete = pending.command === 'review.delete';
  return (
    <ReviewConflict
      review={theirs}
      message={t(isDelete ? 'reviews.conflict.delete' : 'reviews.conflict.save')}
      actions={[
        {
          title: t(theirs ? 'reviews.conflict.keepTheirs' : 'reviews.conflict.keepDeleted'),
          onPress: () => discardWrite(pending.id),
        },
        {
          title: t(isDelete ? 'reviews.conflict.deleteAnyway' : 'reviews.conflict.keepMine'),
          onPress: () => overrideConflict(pending).catch(toastError),
        },
      ]}
    />
  );
}

/** Asks before the user's review is deleted. */
export function DeleteReviewSheet(sheet) {
  return (
    <ConfirmSheet
      destructive
      title={t('reviews.editor.deleteTitle')}
      message={t('reviews.editor.deleteMessage')}
      confirmTitle={t('common.delete')}
      {...sheet}
    />
  );
}

function WithdrawnNotice({ product }) {
  const { replaces } = useOwnReview(product.id);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Notice
        message={t('reviews.withdrawn')}
        action={{ title: t('reviews.editor.delete'), onPress: () => setIsAsking(true) }}
      />
      <DeleteReviewSheet
        visible={isAsking}
        onConfirm={() => deleteReview(product, replaces).catch(toastError)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

function whyHidden({ isSuspended, hiddenBy, hiddenReason, heldFor }) {
  if (isSuspended)
    return { title: t('reviews.hidden.suspended'), message: t('reviews.hidden.suspendedMessage') };
  if (hiddenBy) {
    const reason = t(`reports.reason.${hiddenReason}`);
    return {
      title: t(`reviews.hidden.${hiddenBy}`),
      message: t(`reviews.hidden.${hiddenBy}Message`, { reason }),
    };
  }
  return (
    heldFor && {
      title: t('reviews.held.title'),
      message: t('reviews.held.message', { why: t(`reviews.held.${heldFor}`) }),
    }
  );
}

function HiddenNotice({ product, review }) {
  const why = whyHidden(review);
  if (!why) return null;
  const appeal = {
    pathname: '/tickets/new',
    params: { reviewOf: product.id, name: product.name },
  };
  return (
    <Notice
      tone="waiting"
      icon="eye-off-outline"
      {...why}
      actions={[
        { title: t('reports.standards.title'), href: '/standards' },
        review.hiddenBy === 'moderator' && { title: t('reviews.hidden.appeal'), href: appeal },
      ]}
    />
  );
}
