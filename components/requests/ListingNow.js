import { headlineOf, isListed } from '../../domain/verdict';
import { t } from '../../i18n';
import CapsuleRow from '../CapsuleRow';
import Card from '../Card';
import IconWell from '../IconWell';
import ItemLine from '../ItemLine';
import VerdictBadge, { titleOf } from '../product/VerdictBadge';

/** What a request's barcode finds today, which may differ from what was decided. */
export default function ListingNow({ listing }) {
  const headline = headlineOf(listing);
  const title = t('requests.detail.listingNow');
  const opens = isListed(listing) && Boolean(listing.productId);
  return (
    <Card {...(opens && { href: `/product/${listing.productId}`, label: `${title}, ${titleOf(headline)}` })}>
      <ItemLine leading={<IconWell icon="pricetag-outline" size={44} />} title={title} opens={opens}>
        <CapsuleRow>
          <VerdictBadge headline={headline} />
        </CapsuleRow>
      </ItemLine>
    </Card>
  );
}
