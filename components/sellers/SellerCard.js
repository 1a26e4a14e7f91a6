import { t } from '../../i18n';
import { radii } from '../../utils/theme';
import CapsuleRow from '../CapsuleRow';
import Card from '../Card';
import ItemLine from '../ItemLine';
import Picture from '../Picture';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';

/** A seller in a list, with their distance or their price when the list gives one. */
export default function SellerCard({ seller }) {
  const { id, name, logoUrl, addressText, distanceKm, priceText } = seller;
  // The shopper's position is approximate, so tenths of a kilometre would mean nothing.
  const km = Math.max(1, Math.round(distanceKm));
  const note = distanceKm === undefined ? priceText : t('sellers.roughDistance', { km });

  return (
    <Card href={`/seller/${id}`} label={[name, addressText, note].filter(Boolean).join(', ')}>
      <ItemLine
        title={name}
        leading={
          <Picture url={logoUrl} thumbnail size={44} radius={radii.md} fallbackIcon="storefront-outline" />
        }
      >
        <Text variant="caption" numberOfLines={2}>
          {addressText}
        </Text>
        {Boolean(note) && (
          <CapsuleRow>
            <StatusCapsule plain tone="accent" label={note} />
          </CapsuleRow>
        )}
      </ItemLine>
    </Card>
  );
}
