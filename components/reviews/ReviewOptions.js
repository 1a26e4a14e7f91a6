import { useRef } from 'react';
import { useReportSheet } from '../../hooks/useReports';
import { useSetReviewerHidden } from '../../hooks/useReviews';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { showToast } from '../../stores/toast';
import ReportSheet from '../reports/ReportSheet';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

/** What a reader can do about a review. A list has one of these, since its rows come and go under an open sheet. */
export default function ReviewOptions({ review, ...menu }) {
  const sheet = useReportSheet('review');
  return (
    <>
      {review && <Menu review={review} onReport={() => sheet.open(review.id)} {...menu} />}
      <ReportSheet key={sheet.targetId} targetType="review" targetId={sheet.targetId} sheet={sheet} />
    </>
  );
}

function Menu({ review, visible, onClose, onReport }) {
  const { user } = useSession();
  const setReviewerHidden = useSetReviewerHidden();
  const chosen = useRef(null);
  const name = review.displayName ?? t('reviews.formerUser');

  async function hide() {
    const reviewer = { id: review.userId, displayName: review.displayName, avatarUrl: review.avatarUrl };
    await setReviewerHidden(reviewer, true);
    if (!user) return;
    const undo = { label: t('reviews.people.undo'), onPress: () => setReviewerHidden(reviewer, false) };
    showToast(t('reviews.people.hidden', { name }), { action: undo });
  }

  function choose(action) {
    chosen.current = action;
    onClose();
  }

  function finish() {
    chosen.current?.();
    chosen.current = null;
  }

  return (
    <Sheet visible={visible} title={t('reviews.menu.title', { name })} onClose={onClose} onClosed={finish}>
      <RowGroup>
        <Row
          icon="flag-outline"
          title={t('reviews.menu.report')}
          subtitle={t('reviews.menu.reportHint')}
          onPress={() => choose(onReport)}
        />
        {Boolean(review.userId) && (
          <Row
            icon="eye-off-outline"
            title={t('reviews.menu.hide')}
            subtitle={t('reviews.menu.hideHint')}
            onPress={() => choose(hide)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
