import { useState } from 'react';
import { useOnline } from '../../hooks/useApi';
import { describeError, t } from '../../i18n';
import Button from '../Button';
import Checkbox from '../Checkbox';
import ConfirmSheet from '../ConfirmSheet';
import Notice from '../Notice';
import DeletionEffects from './DeletionEffects';

/** Says what deletion erases and keeps, and asks once more before calling `deletion.mutate`. */
export default function DeletionForm({ deletion }) {
  const isOnline = useOnline();
  const [deleteReviews, setDeleteReviews] = useState(false);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Notice
        tone="waiting"
        icon="warning-outline"
        title={t('profile.deletion.warning')}
        message={t('profile.deletion.warningHint')}
      />
      <DeletionEffects deleteReviews={deleteReviews} />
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
