import { useLocalSearchParams } from 'expo-router';
import EditForm from '../../../components/requests/EditForm';
import RequestPage from '../../../components/requests/RequestPage';
import { t } from '../../../i18n';

export default function RequestEditScreen() {
  const { id } = useLocalSearchParams();
  return (
    <RequestPage id={id} title={t('requests.detail.title')}>
      {(request) => <EditForm request={request} />}
    </RequestPage>
  );
}
