import { useState } from 'react';
import { FACE_TRAITS } from '../../domain/skinProfile';
import { useOnline } from '../../hooks/useApi';
import { useSaveFaceTraits } from '../../hooks/useFaceAnalysis';
import { describeError, t } from '../../i18n';
import { showToast } from '../../stores/toast';
import { haptics } from '../../utils/haptics';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import MedicalDisclaimer from '../MedicalDisclaimer';
import Notice from '../Notice';
import PageTitle from '../PageTitle';
import Screen from '../Screen';
import ConnectionNotice from './ConnectionNotice';
import TraitHint from './TraitHint';

const leave = () => goBack('/skin');

function confirmAndLeave() {
  haptics.success();
  showToast(t('face.result.saved'));
  leave();
}

export default function FaceResult({ hints, onRetake }) {
  const isOnline = useOnline();
  const save = useSaveFaceTraits();
  const [isKept, setIsKept] = useState({ oiliness: true, redness: true });
  const readable = FACE_TRAITS.filter((trait) => hints[trait].level);
  const kept = readable.filter((trait) => isKept[trait]);

  function accept() {
    const faceTraits = Object.fromEntries(kept.map((trait) => [trait, hints[trait].level]));
    save.mutate(faceTraits, { onSuccess: confirmAndLeave });
  }

  const footer = (
    <>
      {!isOnline && <ConnectionNotice />}
      {isOnline && save.isError && <Notice tone="failed" message={describeError(save.error)} />}
      <ButtonRow>
        <Button
          grow
          variant="secondary"
          title={t('common.discard')}
          disabled={save.isPending}
          onPress={leave}
        />
        {readable.length === 0 ? (
          <Button grow title={t('face.result.retake')} onPress={onRetake} />
        ) : (
          <Button
            grow
            title={t('face.result.accept')}
            disabled={kept.length === 0 || !isOnline}
            busy={save.isPending}
            onPress={accept}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen title={t('face.title')} backTo="/skin" footer={footer}>
      <PageTitle title={t('face.result.title')} subtitle={t('face.result.message')} />
      {FACE_TRAITS.map((trait) => (
        <TraitHint
          key={trait}
          trait={trait}
          hint={hints[trait]}
          isKept={isKept[trait]}
          onKeep={(keep) => setIsKept({ ...isKept, [trait]: keep })}
        />
      ))}
      <MedicalDisclaimer />
      {readable.length > 0 && (
        <Button variant="quiet" icon="camera-outline" title={t('face.result.retake')} onPress={onRetake} />
      )}
    </Screen>
  );
}
