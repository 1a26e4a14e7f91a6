import { useState } from 'react';
import { usePendingWrites } from '../../hooks/useOutbox';
import { t } from '../../i18n';
import { signOut } from '../../services/account';
import { showToast } from '../../stores/toast';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import Notice from '../Notice';

/** Says what signing out erases from this device, and warns when that includes unsent work. */
export default function SignOutButton() {
  const [isAsking, setIsAsking] = useState(false);
  const count = usePendingWrites().filter(({ state }) => state !== 'sent').length;
  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        title={t('profile.signOut.action')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        destructive={count > 0}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.clears')}
        confirmTitle={t(count > 0 ? 'profile.signOut.confirmUnsent' : 'profile.signOut.confirm')}
        cancelTitle={t('profile.signOut.stay')}
        onConfirm={() => signOut().then(() => showToast(t('profile.signOut.done')))}
        onClose={() => setIsAsking(false)}
      >
        {count > 0 && (
          <Notice tone="waiting" icon="warning-outline" message={t('profile.signOut.unsent', { count })} />
        )}
      </ConfirmSheet>
    </>
  );
}
