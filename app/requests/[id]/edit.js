import { useLocalSearchParams } from 'expo-router';
import ReplyForm from '../../../components/requests/ReplyForm';
import RequestPage from '../../../components/requests/RequestPage';
import { t } from '../../../i18n';

export default function RequestEditScreen() {
  const { id } = useLocalSearchParams();
  return (
    <RequestPage id={id} title={t('requests.form.editTitle')}>
      {(request) => <ReplyForm request={request} />}
    </RequestPage>
  );
}
