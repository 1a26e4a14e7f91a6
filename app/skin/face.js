import EmptyState from '../../components/EmptyState';
import FaceAnalysis from '../../components/face/FaceAnalysis';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SkinSignIn from '../../components/skin/SkinSignIn';
import { useConfigQuery } from '../../hooks/useConfig';
import { useIsFaceAnalysisOffered } from '../../hooks/useFaceAnalysis';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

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
