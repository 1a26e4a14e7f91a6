import DeletionDone from '../../components/profile/DeletionDone';
import DeletionForm from '../../components/profile/DeletionForm';
import Screen from '../../components/Screen';
import SignInPrompt from '../../components/SignInPrompt';
import { useAction } from '../../hooks/useApi';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { deleteAccount } from '../../services/account';

function Step({ deletion }) {
  const { user } = useSession();
  if (deletion.isSuccess) return <DeletionDone {...deletion.variables} />;
  return user || deletion.isPending ? <DeletionForm deletion={deletion} /> : <SignInPrompt />;
}

export default function DeleteAccountScreen() {
  const deletion = useAction(deleteAccount);
  return (
    <Screen title={t('profile.deletion.title')} backTo="/profile">
      <Step deletion={deletion} />
    </Screen>
  );
}
