import { t } from '../../i18n';
import Screen from '../Screen';
import SignInPrompt from '../SignInPrompt';

/** What a guest sees in place of any skin profile screen. */
export default function SkinSignIn() {
  return (
    <Screen title={t('skin.title')}>
      <SignInPrompt icon="sparkles-outline" title={t('skin.signIn')} />
    </Screen>
  );
}
