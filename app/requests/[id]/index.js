import { useLocalSearchParams } from 'expo-router';
import Button from '../../../components/Button';
import RequestDetail from '../../../components/requests/RequestDetail';
import RequestPage from '../../../components/requests/RequestPage';
import Screen from '../../../components/Screen';
import StaleNotice from '../../../components/StaleNotice';
import { useUnsentRequests } from '../../../hooks/useRequests';
import { t } from '../../../i18n';

function nextStep({ id, status, productId }) {
  if (status === 'needs_info')
    return <Button title={t('requests.form.editTitle')} href={`/requests/${id}/edit`} />;
  if (status === 'rejected')
    return <Button title={t('requests.detail.submitAgain')} href={`/requests/new?again=${id}`} />;
  if (status === 'approved' && productId)
    return <Button title={t('requests.viewProduct')} href={`/product/${productId}`} />;
  return null;
}

export default function RequestScreen() {
  const { id } = useLocalSearchParams();
  const unsentReply = useUnsentRequests().find(({ payload }) => payload.id === id);
  const title = t('requests.detail.title');
  return (
    <RequestPage id={id} title={title}>
      {(request, query) => (
        <Screen
          title={title}
          backTo="/requests"
          footer={!unsentReply && nextStep(request)}
          onRefresh={query.refetch}
        >
          <StaleNotice query={query} />
          <RequestDetail request={request} unsentReply={unsentReply} />
        </Screen>
      )}
    </RequestPage>
  );
}
