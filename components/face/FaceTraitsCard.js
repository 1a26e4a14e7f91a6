import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FACE_TRAITS, TRAIT_LEVELS } from '../../domain/skinProfile';
import { useIsFaceAnalysisOffered } from '../../hooks/useFaceAnalysis';
import { queueWrite } from '../../hooks/useOutbox';
import { t } from '../../i18n';
import { toastError } from '../../stores/toast';
import { space } from '../../utils/theme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ConfirmSheet from '../ConfirmSheet';
import Section from '../Section';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';

const erase = () => queueWrite('skin.eraseFaceTraits', {}).catch(toastError);

/** The way into face analysis, where it is offered. Saved traits show, and can be erased, in any region. */
export default function FaceTraitsCard({ faceTraits }) {
  const isOffered = useIsFaceAnalysisOffered();
  const [isAsking, setIsAsking] = useState(false);
  if (!isOffered && !faceTraits) return null;

  return (
    <Section card icon="scan-outline" title={t('face.title')}>
      {!faceTraits && <Text variant="supporting">{t('face.card.invitation')}</Text>}
      {FACE_TRAITS.filter((trait) => TRAIT_LEVELS.includes(faceTraits?.[trait])).map((trait) => (
        <View key={trait} style={styles.trait}>
          <Text style={styles.name}>{t(`face.traits.${trait}`)}</Text>
          <StatusCapsule plain tone="accent" label={t(`face.levels.${faceTraits[trait]}`)} />
        </View>
      ))}
      <ButtonRow>
        {isOffered && (
          <Button
            grow
            compact
            variant="secondary"
            title={t(faceTraits ? 'face.card.again' : 'face.card.start')}
            href="/skin/face"
          />
        )}
        {faceTraits && (
          <Button
            grow
            compact
            variant="quiet"
            title={t('face.card.erase')}
            onPress={() => setIsAsking(true)}
          />
        )}
      </ButtonRow>
      <ConfirmSheet
        visible={isAsking}
        destructive
        title={t('face.card.eraseTitle')}
        message={t('face.card.eraseMessage')}
        confirmTitle={t('face.card.eraseConfirm')}
        onConfirm={erase}
        onClose={() => setIsAsking(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  trait: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
});
