import { useOfferingSellers } from '../../hooks/useSellers';
import { t } from '../../i18n';
import Button from '../Button';
import Section from '../Section';
import SellerCard from './SellerCard';

/** The verified sellers that offer a product; nothing when there are none. */
export default function ProductSellers({ productId }) {
  const { items, hasNextPage, isFetchingNextPage, fetchNextPage } = useOfferingSellers(productId);
  if (items.length === 0) return null;

  return (
    <Section icon="storefront-outline" title={t('sellers.whereToBuy')}>
      {items.map((seller) => (
        <SellerCard key={seller.id} seller={seller} />
      ))}
      {hasNextPage && (
        <Button
          compact
          variant="quiet"
          title={t('sellers.moreSellers')}
          busy={isFetchingNextPage}
          onPress={() => fetchNextPage()}
        />
      )}
    </Section>
  );
}
