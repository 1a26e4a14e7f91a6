import { useState } from 'react';
import { useOnline } from '../../hooks/useApi';
import { describeError, t } from '../../i18n';
import Button from '../Button';
import Checkbox from '../Checkbox';
import ConfirmSheet from '../ConfirmSheet';
import Notice from '../Notice';
import Row from '../Row';
import RowGroup from '../RowGroup';

const ERASED = {
  profile: 'person-outline',
  saved: 'heart-outline',
  sent: 'chatbubbles-outline',
  device: 'phone-portrait-outline',
};

/** Says what deletion erases and keeps, and asks once more before calling `deletion.mutate`. */
export default function DeletionForm({ deletion }) {
  const isOnline = useOnline();
  const [deleteReviews, setDeleteReviews] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const reviews = <Row icon="star-outline" title={t('profile.deletion.reviews')} />;

  return (
    <>
      <Notice
        tone="waiting"
        icon="warning-outline"
        title={t('profile.deletion.warning')}
        message={t('profile.deletion.warningHint')}
      />
      <RowGroup title={t('profile.deletion.erasedTitle')}>
        {Object.entries(ERASED).map(([name, icon]) => (
          <Row key={name} icon={icon} title={t(`profile.deletion.erased.${name}`)} />
        ))}
        {deleteReviews && reviews}
      </RowGroup>
      <RowGroup title={t('profile.deletion.keptTitle')}>
        {!deleteReviews && reviews}
        <Row icon="cube-outline" title={t('profile.deletion.keptProducts')} />
      </RowGroup>
      <Checkbox
        label={t('profile.deletion.deleteReviews')}
        checked={deleteReviews}
        disabled={deletion.isPending}
        onChange={setDeleteReviews}
      />
      {!isOnline && (
        <Notice tone="waiting" icon="cloud-offline-outline" message={t('profile.deletion.offline')} />
      )}
      {deletion.error && <Notice tone="failed" message={describeError(deletion.error)} />}
      <Button
        variant="danger"
        icon="trash-outline"
        title={t('profile.deletion.action')}
        disabled={!isOnline}
        busy={deletion.isPending}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        destructive
        title={t('profile.deletion.confirmTitle')}
        message={t(deleteReviews ? 'profile.deletion.confirmAll' : 'profile.deletion.confirmKept')}
        confirmTitle={t('profile.deletion.confirm')}
        cancelTitle={t('profile.deletion.keep')}
        onConfirm={() => deletion.mutate({ deleteReviews })}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
