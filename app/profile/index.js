import Card from '../../components/Card';
import FollowUpTiles from '../../components/profile/FollowUpTiles';
import IdentityCard from '../../components/profile/IdentityCard';
import PointsCard from '../../components/profile/PointsCard';
import ProfileLinks from '../../components/profile/ProfileLinks';
import SignOutButton from '../../components/profile/SignOutButton';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SignInPrompt from '../../components/SignInPrompt';
import SkinSummary from '../../components/skin/SkinSummary';
import StandingNotice from '../../components/staffUsers/StandingNotice';
import { useConfig } from '../../hooks/useConfig';
import { useMe } from '../../hooks/useSession';
import { t } from '../../i18n';
import { refreshResources } from '../../services/queries';

const refresh = () => refreshResources(['me', 'config', 'requests', 'tickets', 'skinProfile']);

export default function ProfileScreen() {
  const { user } = useMe();
  const { pointsActive } = useConfig();

  if (!user) {
    return (
      <Screen key="guest" title={t('profile.title')}>
        <Card>
          <SignInPrompt compact title={t('profile.guest.title')} message={t('profile.guest.message')} />
        </Card>
        <ProfileLinks />
      </Screen>
    );
  }
  return (
    <Screen title={t('profile.title')} onRefresh={refresh}>
      <StandingNotice />
      <IdentityCard user={user} />
      {pointsActive && <PointsCard points={user.points} href="/profile/points" />}
      <FollowUpTiles />
      <SkinSummary />
      <ProfileLinks isSignedIn />
      <SignOutButton />
      <RowGroup>
        <Row icon="trash-outline" tone="failed" title={t('profile.deletion.title')} href="/profile/delete" />
      </RowGroup>
    </Screen>
  );
}
