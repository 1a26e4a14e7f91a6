import Button from '../../components/Button';
import ForYouRail from '../../components/catalog/ForYouRail';
import EmptyState from '../../components/EmptyState';
import FaceTraitsCard from '../../components/face/FaceTraitsCard';
import MedicalDisclaimer from '../../components/MedicalDisclaimer';
import PendingWrite from '../../components/PendingWrite';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SkinAnswers from '../../components/skin/SkinAnswers';
import SkinSignIn from '../../components/skin/SkinSignIn';
import StatusCapsule from '../../components/StatusCapsule';
import { POINTS } from '../../domain/points';
import { countAnswers, isComplete } from '../../domain/skinProfile';
import { useConfig } from '../../hooks/useConfig';
import { useWriteDone } from '../../hooks/useOutbox';
import { useSession } from '../../hooks/useSession';
import { useSkinProfile } from '../../hooks/useSkinProfile';
import { t } from '../../i18n';
import { showToast } from '../../stores/toast';

function SkinIntro() {
  const { pointsActive } = useConfig();
  return (
    <EmptyState icon="sparkles-outline" title={t('skin.intro.title')} message={t('skin.intro.message')}>
      {pointsActive && (
        <StatusCapsule
          tone="accent"
          icon="ribbon-outline"
          label={t('skin.intro.points', { points: POINTS.profile_complete })}
        />
      )}
    </EmptyState>
  );
}

export default function SkinProfileScreen() {
  const { user } = useSession();
  const { query, profile, stuckWrites } = useSkinProfile();

  useWriteDone(({ entry, reply }) => {
    const points = entry.command === 'skin.answer' && reply?.pointsAwarded;
    if (points) showToast(t('skin.pointsEarned', { points }));
  });

  if (!user) return <SkinSignIn />;
  const hasBegun = profile && countAnswers(profile) > 0;
  const footer = profile && !isComplete(profile) && (
    <Button title={t(hasBegun ? 'skin.resume' : 'skin.start')} href="/skin/questions" />
  );

  return (
    <Screen title={t('skin.title')} backTo="/profile" onRefresh={query.refetch} footer={footer}>
      <QueryView query={query}>
        {() => (
          <>
            {stuckWrites.map((entry) => (
              <PendingWrite key={entry.id} entry={entry} />
            ))}
            {hasBegun ? <SkinAnswers profile={profile} /> : <SkinIntro />}
            <FaceTraitsCard faceTraits={profile.faceTraits} />
            <MedicalDisclaimer />
            <ForYouRail />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
