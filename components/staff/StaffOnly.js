import { useMe } from '../../hooks/useSession';
import { t } from '../../i18n';
import EmptyState from '../EmptyState';
import Screen from '../Screen';
import SignInPrompt from '../SignInPrompt';

/** Draws `children` for a moderator. Anyone else gets a screen, with the other props, that says why not. */
export default function StaffOnly({ children, ...screen }) {
  const { user } = useMe();
  if (user?.isModerator) return children;

  const refusal = { icon: 'lock-closed-outline', title: t('staff.restricted') };
  return (
    <Screen title={t('staff.title')} {...screen}>
      {user ? (
        <EmptyState
          {...refusal}
          message={t('staff.restrictedHint')}
          action={{ title: t('common.notFound.action'), href: '/' }}
        />
      ) : (
        <SignInPrompt {...refusal} message={t('staff.signIn')} />
      )}
    </Screen>
  );
}
