import EmptyState from '../../components/EmptyState';
import PointsHistory from '../../components/profile/PointsHistory';
import Screen from '../../components/Screen';
import SignInPrompt from '../../components/SignInPrompt';
import { useConfig } from '../../hooks/useConfig';
import { useMe } from '../../hooks/useMe';
import { t } from '../../i18n';

export default function PointsScreen() {
  const { user } = useMe();
  const { pointsActive } = useConfig();

  if (!pointsActive) {
    return (
      <Screen title={t('profile.title')} backTo="/profile">
        <EmptyState
          icon="pause-outline"
          title={t('profile.points.off')}
          message={t('profile.points.offHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('profile.points.title')} backTo="/profile" layout={user ? 'list' : 'scroll'}>
      {user ? <PointsHistory points={user.points} /> : <SignInPrompt icon="sparkles-outline" />}
    </Screen>
  );
}
