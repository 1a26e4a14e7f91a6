import { t } from '../../i18n';
import Screen from '../Screen';
import SignInPrompt from '../SignInPrompt';

/** What a guest sees in place of any of the request screens. */
export default function SignInScreen({ title }) {
  return (
    <Screen title={title}>
      <SignInPrompt icon="file-tray-outline" message={t('requests.signIn')} />
    </Screen>
  );
}
