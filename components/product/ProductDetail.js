import { useDeferredValue } from 'react';
import { t } from '../../i18n';
import ReportButton from '../reports/ReportButton';
import RequestAction from '../requests/RequestAction';
import ProductReviews from '../reviews/ProductReviews';
import Section from '../Section';
import ProductSellers from '../sellers/ProductSellers';
import StaffProductLink from '../staff/StaffProductLink';
import Text from '../Text';
import Gallery from './Gallery';
import ProductSummary from './ProductSummary';
import ShopOnlyNotice from './ShopOnlyNotice';
import VerdictCard from './VerdictCard';

/** The verdict comes first, and what lies below the fold is drawn after it is on screen. */
export default function ProductDetail({ product, listing, code }) {
  const isVerdictDrawn = useDeferredValue(true, false);
  return (
    <>
      <VerdictCard listing={listing} />
      <ShopOnlyNotice barcode={code.keys[0]} />
      {!product.withdrawn && product.imageUrls.length > 0 && <Gallery urls={product.imageUrls} />}
      <ProductSummary product={product} digits={code.digits} />
      {listing.verdict === 'unverified' && (
        <RequestAction barcode={code.digits} symbology={code.symbology} product={product} />
      )}
      {isVerdictDrawn && !product.withdrawn && <ProductSections product={product} />}
      {isVerdictDrawn && <StaffProductLink product={product} />}
    </>
  );
}

function ProductSections({ product }) {
  return (
    <>
      <Section card icon="flask-outline" title={t('product.ingredients')}>
        <Text variant="supporting" selectable>
          {product.ingredients || t('product.noIngredients')}
        </Text>
      </Section>
      <ProductSellers productId={product.id} />
      <ProductReviews product={product} />
      <ReportButton targetType="product" targetId={product.id} />
    </>
  );
}
