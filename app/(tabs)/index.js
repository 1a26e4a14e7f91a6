import AdBanner from '../../components/ads/AdBanner';
import ForYouRail from '../../components/catalog/ForYouRail';
import ProductCardSkeleton from '../../components/catalog/ProductCardSkeleton';
import ProductRail from '../../components/catalog/ProductRail';
import CatalogCopyCard from '../../components/catalogCopy/CatalogCopyCard';
import ScanInvitation from '../../components/home/ScanInvitation';
import WarningNews from '../../components/home/WarningNews';
import RecommendedArticles from '../../components/learn/RecommendedArticles';
import QueryView from '../../components/QueryView';
import RequestUpdates from '../../components/requests/RequestUpdates';
import RecentScans from '../../components/scanner/RecentScans';
import Screen from '../../components/Screen';
import StaleNotice from '../../components/StaleNotice';
import TabHeader from '../../components/TabHeader';
import { refreshAll } from '../../hooks/useApi';
import { useRails } from '../../hooks/useCatalog';
import { t } from '../../i18n';

export default function HomeScreen() {
  const rails = useRails();
  return (
    <Screen documentTitle={t('home.title')} header={<TabHeader />} onRefresh={refreshAll}>
      <StaleNotice query={rails} />
      <WarningNews />
      <ScanInvitation />
      <RequestUpdates />
      <CatalogCopyCard promptOnly />
      <RecentScans />
      <ForYouRail />
      <QueryView query={rails} compact skeleton={<ProductCardSkeleton />}>
        {(products) => (
          <>
            <ProductRail
              title={t('home.new')}
              icon="sparkles-outline"
              products={products.new}
              href="/catalog?sort=new"
            />
            <ProductRail
              title={t('home.popular')}
              icon="heart-outline"
              products={products.popular}
              href="/catalog?sort=popular"
            />
          </>
        )}
      </QueryView>
      <AdBanner />
      <RecommendedArticles />
    </Screen>
  );
}
