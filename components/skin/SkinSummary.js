import { StyleSheet, View } from 'react-native';
import { countAnswers, isComplete } from '../../domain/skinProfile';
import { useSkinProfile } from '../../hooks/useSkinProfile';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Card from '../Card';
import Icon from '../Icon';
import IconWell from '../IconWell';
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
    <Card row href="/skin" label={[t('skin.title'), state, ...concerns].filter(Boolean).join(', ')}>
      <IconWell icon="sparkles-outline" size={40} />
      <View style={styles.words}>
        <Text variant="strong">{t('skin.title')}</Text>
        {state && <Text variant="caption">{state}</Text>}
        {concerns.length > 0 && (
          <View style={styles.concerns}>
            {concerns.map((concern) => (
              <StatusCapsule key={concern} plain tone="accent" label={concern} />
            ))}
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="chevron" />
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: space.xxs },
  concerns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.xs },
});
