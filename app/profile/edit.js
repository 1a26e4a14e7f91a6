import ProfileForm from '../../components/profile/ProfileForm';
import Screen from '../../components/Screen';
import SignInPrompt from '../../components/SignInPrompt';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

export default function EditProfileScreen() {
  const { user } = useSession();
  if (user) return <ProfileForm key={user.id} user={user} />;
  return (
    <Screen title={t('profile.edit.title')} backTo="/profile">
      <SignInPrompt />
    </Screen>
  );
}
