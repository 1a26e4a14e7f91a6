import { router } from 'expo-router';
import { View } from 'react-native';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import DeletionEffects from '../../components/profile/DeletionEffects';
import DeletionForm from '../../components/profile/DeletionForm';
import LegalLinks from '../../components/profile/LegalLinks';
import Screen from '../../components/Screen';
import SignInPrompt from '../../components/SignInPrompt';
import { useAction } from '../../hooks/useApi';
import { useAnnouncement } from '../../hooks/useScreen';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { deleteAccount } from '../../services/account';

function Done({ deleteReviews }) {
  useAnnouncement(t('profile.deletion.done'));
  return (
    <View role="status">
      <EmptyState
        icon="checkmark"
        tone="done"
        title={t('profile.deletion.done')}
        message={t(deleteReviews ? 'profile.deletion.doneAll' : 'profile.deletion.doneKept')}
        action={{ title: t('profile.deletion.home'), onPress: () => router.dismissTo('/') }}
      />
    </View>
  );
}

function Step({ deletion }) {
  const { user } = useSession();
  if (deletion.isSuccess) return <Done {...deletion.variables} />;
  if (user || deletion.isPending) return <DeletionForm deletion={deletion} />;
  // Google Play's listing links here, so the page has to make sense to someone without the app.
  return (
    <>
      <Card>
        <SignInPrompt
          compact
          icon="trash-outline"
          title={t('profile.deletion.signInTitle')}
          message={t('profile.deletion.signInHint')}
        />
      </Card>
      <DeletionEffects />
      <LegalLinks />
    </>
  );
}

export default function DeleteAccountScreen() {
  const deletion = useAction(deleteAccount);
  return (
    <Screen title={t('profile.deletion.title')} backTo="/profile">
      <Step deletion={deletion} />
    </Screen>
  );
}
