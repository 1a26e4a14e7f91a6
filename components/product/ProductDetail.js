import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { colors, radii, space } from '../../utils/theme';
import Card from '../Card';
import Picture from '../Picture';
import Pressable from '../Pressable';
import Rail from '../Rail';
import PackCheck from '../reports/PackCheck';
import ReportButton from '../reports/ReportButton';
import RequestAction from '../requests/RequestAction';
import ProductReviews from '../reviews/ProductReviews';
import RatingLine from '../reviews/RatingLine';
import Section from '../Section';
import ProductSellers from '../sellers/ProductSellers';
import StaffProductLink from '../staff/StaffProductLink';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import ShopOnlyNotice from './ShopOnlyNotice';

const PHOTO_SIZE = 148;
const CAN_BE_REQUESTED = ['unverified', 'badgeWithdrawn'];

function Fact({ label, variant = 'body', children }) {
  return (
    <View style={[styles.line, styles.fact]}>
      <Text variant="supporting">{label}</Text>
      <Text variant={variant} color="heading" selectable style={styles.value}>
        {children}
      </Text>
    </View>
  );
}

function Facts({ product, code }) {
  const { batch, expiresOn } = code?.pack ?? {};
  return (
    <Card>
      {!product.withdrawn && <RatingLine product={product} />}
      {code && (
        <Fact label={t('product.barcode')} variant="code">
          {code.digits}
        </Fact>
      )}
      {Boolean(batch) && (
        <Fact label={t('verdict.pack.batch')} variant="code">
          {batch}
        </Fact>
      )}
      {Boolean(expiresOn) && <Fact label={t('verdict.pack.expiry')}>{formatDate(expiresOn)}</Fact>}
      {Boolean(product.categoryName) && <Fact label={t('product.category')}>{product.categoryName}</Fact>}
      {product.sample && (
        <View style={styles.line}>
          <StatusCapsule plain label={t('product.sample')} />
          <Text variant="caption" style={styles.value}>
            {t('product.sampleNote')}
          </Text>
        </View>
      )}
    </Card>
  );
}

function Photos({ urls, onOpen }) {
  return (
    <Rail>
      {urls.map((url, index) => (
        <Pressable
          key={url}
          label={t('product.openPhoto', { position: index + 1, count: urls.length })}
          onPress={() => onOpen(index)}
        >
          <Picture url={url} fit="contain" size={PHOTO_SIZE} radius={radii.card} style={styles.photo} />
        </Pressable>
      ))}
    </Rail>
  );
}

/** All that a product's page shows under its result. What lies below the fold is drawn after the verdict is on screen. */
export default function ProductDetail({ product, verdict, code, onOpenPhoto }) {
  const isVerdictDrawn = useDeferredValue(true, false);
  // A barcode that has left the listing is not printed as if it were the product's.
  const ownCode = verdict === 'unlisted' ? null : code;
  return (
    <>
      <ShopOnlyNotice barcode={code.keys[0]} />
      <Facts product={product} code={ownCode} />
      {CAN_BE_REQUESTED.includes(verdict) && (
        <RequestAction barcode={code.digits} symbology={code.symbology} product={product} />
      )}
      {isVerdictDrawn && !product.withdrawn && (
        <>
          {product.imageUrls.length > 1 && <Photos urls={product.imageUrls} onOpen={onOpenPhoto} />}
          <PackCheck product={product} batch={code.pack?.batch} />
          <Section card icon="flask-outline" title={t('product.ingredients')}>
            <Text variant="supporting" selectable>
              {product.ingredients || t('product.noIngredients')}
            </Text>
          </Section>
          <ProductSellers productId={product.id} />
          <ProductReviews product={product} />
          <ReportButton targetType="product" targetId={product.id} />
        </>
      )}
      {isVerdictDrawn && <StaffProductLink product={product} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  fact: { flexWrap: 'wrap', justifyContent: 'space-between' },
  value: { flexShrink: 1 },
  photo: { backgroundColor: colors.card },
});
