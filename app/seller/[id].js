import { useLocalSearchParams } from 'expo-router';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SellerDetail from '../../components/sellers/SellerDetail';
import { useSeller } from '../../hooks/useSellers';
import { t } from '../../i18n';

export default function SellerScreen() {
  const query = useSeller(useLocalSearchParams().id);
  const isListed = query.data !== undefined && query.error?.status !== 404;

  return (
    <Screen
      title={t('sellers.seller')}
      documentTitle={query.data?.name}
      backTo="/sellers"
      layout={isListed ? 'list' : 'scroll'}
    >
      <QueryView
        query={query}
        showStale={false}
        notFound={
          <EmptyState
            icon="storefront-outline"
            title={t('sellers.gone')}
            message={t('sellers.goneHint')}
            action={{ title: t('sellers.backToSellers'), href: '/sellers' }}
          />
        }
      >
        {(seller) => <SellerDetail seller={seller} />}
      </QueryView>
    </Screen>
  );
}
