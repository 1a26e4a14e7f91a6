import { useLocalSearchParams } from 'expo-router';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Questionnaire from '../../components/skin/Questionnaire';
import SkinSignIn from '../../components/skin/SkinSignIn';
import { useSession } from '../../hooks/useSession';
import { useSkinProfile } from '../../hooks/useSkinProfile';
import { t } from '../../i18n';

export default function SkinQuestionsScreen() {
  const { only } = useLocalSearchParams();
  const { user } = useSession();
  const { query, profile } = useSkinProfile();

  if (!user) return <SkinSignIn />;
  if (profile) return <Questionnaire profile={profile} only={only} />;
  return (
    <Screen title={t('skin.title')} backTo="/skin">
      <QueryView query={query} />
    </Screen>
  );
}
