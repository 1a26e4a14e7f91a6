import { useGridColumns } from '../../hooks/useLayout';
import { useOfferedProducts } from '../../hooks/useSellers';
import { t } from '../../i18n';
import ProductCard from '../catalog/ProductCard';
import ProductCardSkeleton from '../catalog/ProductCardSkeleton';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import ReportButton from '../reports/ReportButton';
import Section from '../Section';
import SellerProfile from './SellerProfile';

export default function SellerDetail({ seller }) {
  return (
    <PagedList
      query={useOfferedProducts(seller.id)}
      columns={useGridColumns()}
      renderItem={(product) => <ProductCard product={product} note={product.priceText} />}
      header={
        <>
          <SellerProfile seller={seller} />
          <ReportButton targetType="seller" targetId={seller.id} />
          <Section icon="flask-outline" title={t('sellers.products')} />
        </>
      }
      skeleton={<ProductCardSkeleton />}
      empty={<EmptyState compact icon="flask-outline" title={t('sellers.noProducts')} />}
    />
  );
}
