import { t } from '../../i18n';
import Notice from '../Notice';
import { Wording } from '../reports/ReportedContent';

/** Shows the `review` that another device saved, or that it deleted it when null. Other props go to the notice. */
export default function ReviewConflict({ review, ...notice }) {
  return (
    <Notice
      tone="waiting"
      icon="git-compare-outline"
      title={t(review ? 'reviews.conflict.title' : 'reviews.conflict.deletedTitle')}
      {...notice}
    >
      {review && (
        <Wording label={t('reviews.conflict.theirs')} content={{ ...review, title: review.displayName }} />
      )}
    </Notice>
  );
}
