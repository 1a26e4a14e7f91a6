import { useLocalSearchParams } from 'expo-router';
import RequestDetail from '../../../components/requests/RequestDetail';
import RequestPage from '../../../components/requests/RequestPage';
import { t } from '../../../i18n';

export default function RequestScreen() {
  const { id } = useLocalSearchParams();
  return (
    <RequestPage id={id} title={t('requests.detail.title')}>
      {(request, query) => <RequestDetail query={query} />}
    </RequestPage>
  );
}
