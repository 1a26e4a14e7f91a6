import { useLocalSearchParams } from 'expo-router';
import EmptyState from '../../../components/EmptyState';
import FavoriteButton from '../../../components/favorites/FavoriteButton';
import ProductDetail from '../../../components/product/ProductDetail';
import ProductSkeleton from '../../../components/product/ProductSkeleton';
import QueryView from '../../../components/QueryView';
import WriteReviewButton from '../../../components/reviews/WriteReviewButton';
import Screen from '../../../components/Screen';
import { useProduct, useProductVerdict } from '../../../hooks/useProduct';
import { t } from '../../../i18n';

export default function ProductScreen() {
  const { id } = useLocalSearchParams();
  const query = useProduct(id);
  const shown = useProductVerdict(query);
  const product = shown?.product;
  const isListed = product && !product.withdrawn && query.error?.status !== 404;

  const notFound = (
    <EmptyState
      icon="search"
      title={t('product.gone.title')}
      message={t('product.gone.message')}
      action={{ title: t('product.gone.action'), href: '/catalog' }}
    />
  );

  return (
    <Screen
      title={t('product.title')}
      documentTitle={product?.name}
      actions={isListed && <FavoriteButton targetType="product" target={product} />}
      footer={isListed && <WriteReviewButton product={product} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ProductSkeleton />} notFound={notFound}>
        {() => <ProductDetail {...shown} />}
      </QueryView>
    </Screen>
  );
}
