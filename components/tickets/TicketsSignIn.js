import { t } from '../../i18n';
import Screen from '../Screen';
import SignInPrompt from '../SignInPrompt';

/** What a guest sees in place of any ticket screen. */
export default function TicketsSignIn() {
  return (
    <Screen title={t('tickets.title')}>
      <SignInPrompt
        icon="chatbubbles-outline"
        title={t('tickets.signIn')}
        message={t('tickets.signInHint')}
      />
    </Screen>
  );
}
