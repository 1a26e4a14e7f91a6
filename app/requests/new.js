import { useLocalSearchParams } from 'expo-router';
import NewSubmission from '../../components/requests/NewSubmission';
import SignInScreen from '../../components/requests/SignInScreen';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

export default function SubmissionScreen() {
  const params = useLocalSearchParams();
  const { user } = useSession();
  return user ? <NewSubmission {...params} /> : <SignInScreen title={t('requests.form.title')} />;
}
