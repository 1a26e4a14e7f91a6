import EmptyState from '../../components/EmptyState';
import PointsHistory from '../../components/profile/PointsHistory';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SignInPrompt from '../../components/SignInPrompt';
import { useConfigQuery } from '../../hooks/useConfig';
import { useMe } from '../../hooks/useSession';
import { t } from '../../i18n';

export default function PointsScreen() {
  const { user } = useMe();
  const config = useConfigQuery();

  if (!config.data?.pointsActive) {
    return (
      <Screen title={t('profile.title')} backTo="/profile">
        <QueryView query={config}>
          {() => (
            <EmptyState
              icon="pause-outline"
              title={t('profile.points.off')}
              message={t('profile.points.offHint')}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen title={t('profile.points.title')} backTo="/profile" layout={user ? 'list' : 'scroll'}>
      {user ? <PointsHistory points={user.points} /> : <SignInPrompt icon="sparkles-outline" />}
    </Screen>
  );
}
