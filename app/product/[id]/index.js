import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import EmptyState from '../../../components/EmptyState';
import FavoriteButton from '../../../components/favorites/FavoriteButton';
import PhotoViewer from '../../../components/PhotoViewer';
import ProductDetail from '../../../components/product/ProductDetail';
import Result from '../../../components/product/Result';
import QueryView from '../../../components/QueryView';
import WriteReviewButton from '../../../components/reviews/WriteReviewButton';
import Screen from '../../../components/Screen';
import Skeleton from '../../../components/Skeleton';
import { useProductPage } from '../../../hooks/useProduct';
import { t } from '../../../i18n';
import { goBack } from '../../../utils/navigation';
import { radii } from '../../../utils/theme';

export default function ProductScreen() {
  const { id, barcode } = useLocalSearchParams();
  const { query, product, listing, code, freshness, isFromScanner } = useProductPage(id, barcode);
  const [photoIndex, setPhotoIndex] = useState(null);
  const isGone = query.error?.status === 404;
  const isListed = Boolean(product) && !product.withdrawn && !isGone;

  const skeleton = <Skeleton height={listing ? 120 : 280} radius={radii.card} />;
  const notFound = (
    <EmptyState
      icon="search"
      title={t('product.gone.title')}
      message={t('product.gone.message')}
      action={{ title: t('product.gone.action'), href: '/catalog' }}
    />
  );
  const footer = isFromScanner ? (
    <ButtonRow>
      {isListed && <WriteReviewButton product={product} variant="quiet" icon={null} grow={false} compact />}
      <Button grow icon="barcode-outline" title={t('scan.another')} onPress={() => goBack('/scan')} />
    </ButtonRow>
  ) : (
    isListed && <WriteReviewButton product={product} />
  );

  return (
    <Screen
      title={t('product.title')}
      documentTitle={product?.name}
      actions={isListed && <FavoriteButton targetType="product" target={product} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      {listing && !isGone && (
        <Result
          listing={listing}
          product={product}
          pack={code.pack}
          freshness={freshness}
          onOpenPicture={product && (() => setPhotoIndex(0))}
        />
      )}
      <QueryView query={query} skeleton={skeleton} notFound={notFound} compact={Boolean(listing)} showStale>
        {() =>
          listing ? (
            <ProductDetail
              product={product}
              verdict={listing.verdict}
              code={code}
              onOpenPhoto={setPhotoIndex}
            />
          ) : (
            skeleton
          )
        }
      </QueryView>
      {product && (
        <PhotoViewer urls={product.imageUrls} index={photoIndex} onClose={() => setPhotoIndex(null)} />
      )}
    </Screen>
  );
}
