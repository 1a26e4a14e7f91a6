import { router } from 'expo-router';
import { useRef } from 'react';
import { useReportSheet } from '../../hooks/useReports';
import { useWriteDone } from '../../hooks/useOutbox';
import { useSetReviewerHidden } from '../../hooks/useReviews';
import { useSelection } from '../../hooks/useScreen';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { showToast, toastError } from '../../stores/toast';
import HideReviewSheet from '../reports/HideReviewSheet';
import ReportSheet from '../reports/ReportSheet';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

/** What a reader can do about a review. A list has one of these, since its rows come and go under an open sheet. */
export default function ReviewOptions({ review, ...menu }) {
  const sheet = useReportSheet('review');
  const hiding = useSelection();
  // A refused mark just springs back, so this says why.
  useWriteDone(({ entry, error }) => entry.command === 'helpful.set' && error && toastError(error));
  return (
    <>
      {review && (
        <Menu
          review={review}
          onReport={() => sheet.open(review.id, review.updatedAt)}
          onHideForAll={() => hiding.open(review)}
          {...menu}
        />
      )}
      <ReportSheet sheet={sheet} />
      <HideReviewSheet selection={hiding} />
    </>
  );
}

function Menu({ review, visible, onClose, onReport, onHideForAll }) {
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
      {user?.isModerator && (
        <RowGroup title={t('reviews.menu.staff')}>
          <Row
            icon="shield-outline"
            title={t('reviews.menu.hideForAll')}
            onPress={() => choose(onHideForAll)}
          />
          {Boolean(review.userId) && (
            <Row
              icon="person-circle-outline"
              title={t('reports.account.open')}
              onPress={() => choose(() => router.push(`/staff/users/${review.userId}`))}
            />
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
