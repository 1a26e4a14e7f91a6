import { Redirect } from 'expo-router';
import { useState } from 'react';
import SignInSteps from '../../components/auth/SignInSteps';
import Screen from '../../components/Screen';
import { useSession } from '../../hooks/useSession';
import { cancelSignIn } from '../../hooks/useSignIn';
import { t } from '../../i18n';

export default function SignInScreen() {
  const { user } = useSession();
  const [cameSignedIn] = useState(Boolean(user));

  if (cameSignedIn) return <Redirect href="/profile" />;
  return (
    <Screen title={t('auth.title')} onBack={cancelSignIn}>
      <SignInSteps />
    </Screen>
  );
}
