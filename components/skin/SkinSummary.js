import { countAnswers, isComplete } from '../../domain/skinProfile';
import { useSkinProfile } from '../../hooks/useSkinProfile';
import { t } from '../../i18n';
import CapsuleRow from '../CapsuleRow';
import Card from '../Card';
import IconWell from '../IconWell';
import ItemLine from '../ItemLine';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import { chosenOptions, describeProgress, describeSkinType, optionLabel } from './answerText';

function describe(profile) {
  if (!profile) return null;
  if (countAnswers(profile) === 0) return t('skin.summary.empty');
  return isComplete(profile) ? describeSkinType(profile) : describeProgress(profile);
}

/** Profile's card for the skin profile. */
export default function SkinSummary() {
  const { profile } = useSkinProfile();
  const state = describe(profile);
  const concerns = chosenOptions('concerns', profile?.concerns).map((concern) =>
    optionLabel('concerns', concern),
  );

  return (
    <Card href="/skin" label={[t('skin.title'), state, ...concerns].filter(Boolean).join(', ')}>
      <ItemLine leading={<IconWell icon="sparkles-outline" size={40} />} title={t('skin.title')}>
        {state && <Text variant="caption">{state}</Text>}
        {concerns.length > 0 && (
          <CapsuleRow>
            {concerns.map((concern) => (
              <StatusCapsule key={concern} plain tone="accent" label={concern} />
            ))}
          </CapsuleRow>
        )}
      </ItemLine>
    </Card>
  );
}
