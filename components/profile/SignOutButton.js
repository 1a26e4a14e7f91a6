import { useState } from 'react';
import { usePendingWrites } from '../../hooks/useOutbox';
import { describeError, t } from '../../i18n';
import { signOut } from '../../services/account';
import { showToast } from '../../stores/toast';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';

function leave() {
  signOut().then(
    () => showToast(t('profile.signOut.done')),
    (error) => showToast(describeError(error)),
  );
}

/** Signs out at once, unless that would erase work that has not been sent. */
export default function SignOutButton() {
  const [isAsking, setIsAsking] = useState(false);
  const count = usePendingWrites().filter(({ state }) => state !== 'sent').length;
  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        title={t('profile.signOut.action')}
        onPress={() => (count > 0 ? setIsAsking(true) : leave())}
      />
      <ConfirmSheet
        visible={isAsking}
        destructive={count > 0}
        title={t(count > 0 ? 'profile.signOut.unsentTitle' : 'profile.signOut.title')}
        message={count > 0 ? t('profile.signOut.unsent', { count }) : t('profile.signOut.allSent')}
        confirmTitle={t('profile.signOut.confirm')}
        cancelTitle={t('profile.signOut.stay')}
        onConfirm={leave}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
