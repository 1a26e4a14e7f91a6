import { StyleSheet, View } from 'react-native';
import { TRAIT_LEVELS } from '../../domain/skinProfile';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Card from '../Card';
import Checkbox from '../Checkbox';
import IconWell from '../IconWell';
import StepMeter from '../skin/StepMeter';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';

const ICONS = { oiliness: 'water-outline', redness: 'flame-outline' };

/** One hint and the choice to keep it, or the reason why the photo could not give it. */
export default function TraitHint({ trait, hint: { level, reason }, isKept, onKeep }) {
  const name = t(`face.traits.${trait}`);
  return (
    <Card>
      <View style={styles.heading}>
        <IconWell icon={ICONS[trait]} />
        <Text variant="strong" heading={2} style={styles.name}>
          {name}
        </Text>
        <StatusCapsule
          plain
          tone={level ? 'accent' : 'neutral'}
          label={t(level ? `face.levels.${level}` : 'face.result.cannotTell')}
        />
      </View>
      {level && <StepMeter filled={TRAIT_LEVELS.indexOf(level) + 1} count={TRAIT_LEVELS.length} />}
      <Text variant="note">{t(level ? `face.findings.${trait}.${level}` : `face.reasons.${reason}`)}</Text>
      {level && <Checkbox label={t(`face.result.keep.${trait}`)} checked={isKept} onChange={onKeep} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
