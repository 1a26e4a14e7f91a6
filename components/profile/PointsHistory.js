import { StyleSheet } from 'react-native';
import { DAILY_REVIEW_POINTS, POINTS } from '../../domain/points';
import { usePointsHistory } from '../../hooks/useProfile';
import { useSession } from '../../hooks/useSession';
import { useSkinProfile } from '../../hooks/useSkinProfile';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { space } from '../../utils/theme';
import Card from '../Card';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Text from '../Text';
import PointsCard from './PointsCard';

const ACTIONS = {
  approved_submission: { icon: 'shield-checkmark-outline' },
  profile_complete: { icon: 'water-outline', hasLimit: true },
  review: { icon: 'star-outline', hasLimit: true },
};

function Entry({ entry: { action, delta, createdAt } }) {
  const known = ACTIONS[action];
  return (
    <Card padded={false}>
      <Row
        icon={known?.icon ?? 'sparkles-outline'}
        title={t(`profile.points.actions.${known ? action : 'unknown'}`)}
        subtitle={formatDate(createdAt)}
        trailing={
          <Text variant="strong" color="accent">
            {t('profile.points.gain', { count: delta })}
          </Text>
        }
      />
    </Card>
  );
}

function Rules() {
  const { user } = useSession();
  const { profile } = useSkinProfile();
  // A profile earns only at the moment it is first finished, and a moderator's own request never does.
  const canEarn = {
    approved_submission: !user.isModerator,
    profile_complete: profile?.completedAt === null,
    review: true,
  };
  return (
    <RowGroup title={t('profile.points.howToEarn')}>
      {Object.entries(ACTIONS)
        .filter(([action]) => canEarn[action])
        .map(([action, { icon, hasLimit }]) => (
          <Row
            key={action}
            icon={icon}
            title={t(`profile.points.rules.${action}`)}
            subtitle={hasLimit && t(`profile.points.limits.${action}`, { daily: DAILY_REVIEW_POINTS })}
            value={t('profile.points.balance', { count: POINTS[action] })}
          />
        ))}
    </RowGroup>
  );
}

export default function PointsHistory({ points }) {
  const history = usePointsHistory();
  const header = (
    <>
      <PointsCard points={points} />
      <Rules />
      <Text variant="eyebrow" heading={2} style={styles.title}>
        {t('profile.points.history')}
      </Text>
    </>
  );
  return (
    <PagedList
      query={history}
      header={header}
      renderItem={(entry) => <Entry entry={entry} />}
      empty={
        <EmptyState
          compact
          icon="sparkles-outline"
          title={t('profile.points.none')}
          message={t('profile.points.noneHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.xs, paddingTop: space.xs },
});
