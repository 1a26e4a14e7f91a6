import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import FaceCamera from '../../components/face/FaceCamera';
import FaceConsent from '../../components/face/FaceConsent';
import FaceResult from '../../components/face/FaceResult';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SkinSignIn from '../../components/skin/SkinSignIn';
import { useConfigQuery } from '../../hooks/useConfig';
import { useIsFaceAnalysisOffered } from '../../hooks/useFaceAnalysis';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

// Consent is asked on every visit and never stored.
function FaceAnalysis() {
  const [hasAgreed, setHasAgreed] = useState(false);
  const [hints, setHints] = useState(null);

  if (!hasAgreed) return <FaceConsent onAgreed={() => setHasAgreed(true)} />;
  if (!hints) return <FaceCamera onHints={setHints} />;
  return <FaceResult hints={hints} onRetake={() => setHints(null)} />;
}

export default function FaceAnalysisScreen() {
  const { user } = useSession();
  const isOffered = useIsFaceAnalysisOffered();
  const config = useConfigQuery();

  if (!user) return <SkinSignIn />;
  if (isOffered) return <FaceAnalysis />;
  return (
    <Screen title={t('face.title')} backTo="/skin">
      <QueryView query={config}>
        {() => (
          <EmptyState
            icon="globe-outline"
            title={t('face.notOffered.title')}
            message={t('face.notOffered.message')}
            action={{ title: t('skin.title'), href: '/skin' }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
