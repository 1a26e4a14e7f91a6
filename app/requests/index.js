import { useLocalSearchParams } from 'expo-router';
import RequestList from '../../components/requests/RequestList';
import SignInScreen from '../../components/requests/SignInScreen';
import Screen from '../../components/Screen';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

export default function MyRequestsScreen() {
  const { submitted } = useLocalSearchParams();
  const { user } = useSession();
  if (!user) return <SignInScreen title={t('requests.title')} />;
  return (
    <Screen title={t('requests.title')} layout="list">
      <RequestList hasSubmitted={Boolean(submitted)} />
    </Screen>
  );
}
