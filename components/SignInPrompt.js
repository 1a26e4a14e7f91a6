import { useSignInGate } from '../hooks/useSignIn';
import { t } from '../i18n';
import EmptyState from './EmptyState';

/** What a guest sees on a private screen. Signing in comes back to it. */
export default function SignInPrompt({
  icon = 'person-outline',
  title = t('common.signInPrompt.title'),
  message = t('common.signInPrompt.message'),
  compact,
}) {
  const gate = useSignInGate();
  const action = { title: t('common.signIn'), onPress: () => gate({}) };
  return <EmptyState icon={icon} title={title} message={message} action={action} compact={compact} />;
}
