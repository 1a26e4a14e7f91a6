import { POINTS } from '../../domain/points';
import { useConfig } from '../../hooks/useConfig';
import { t } from '../../i18n';
import EmptyState from '../EmptyState';
import StatusCapsule from '../StatusCapsule';

export default function SkinIntro() {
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
