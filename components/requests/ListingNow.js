import { headlineOf, isListed } from '../../domain/verdict';
import { t } from '../../i18n';
import VerdictBadge, { titleOf } from '../product/VerdictBadge';
import Row from '../Row';
import RowGroup from '../RowGroup';

/** What a request's barcode finds today, which may differ from what was decided. */
export default function ListingNow({ listing }) {
  const headline = headlineOf(listing);
  const title = t('requests.detail.listingNow');
  const opens = isListed(listing) && listing.productId;
  return (
    <RowGroup>
      <Row
        icon="pricetag-outline"
        title={title}
        label={`${title}, ${titleOf(headline)}`}
        trailing={<VerdictBadge headline={headline} />}
        href={opens ? `/product/${listing.productId}` : undefined}
      />
    </RowGroup>
  );
}
