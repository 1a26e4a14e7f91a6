import { useRecommendedProducts } from '../../hooks/useCatalog';
import { t } from '../../i18n';
import ProductRail from './ProductRail';

export default function ForYouRail() {
  return <ProductRail title={t('home.forYou')} icon="person-outline" products={useRecommendedProducts()} />;
}
