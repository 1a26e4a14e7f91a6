import { useLocalSearchParams } from 'expo-router';
import QueryView from '../../components/QueryView';
import PackForm from '../../components/reports/PackForm';
import Screen from '../../components/Screen';
import SignInPrompt from '../../components/SignInPrompt';
import { useProduct } from '../../hooks/useProduct';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

export default function NewPackReportScreen() {
  const { productId, batch } = useLocalSearchParams();
  const { user } = useSession();
  const query = useProduct(productId);

  if (user && query.data) return <PackForm product={query.data} batch={batch} />;
  return (
    <Screen title={t('reports.pack.action')} backTo={`/product/${productId}`}>
      {user ? (
        <QueryView query={query} />
      ) : (
        <SignInPrompt icon="camera-outline" message={t('reports.pack.signIn')} />
      )}
    </Screen>
  );
}
