import { radii } from '../../utils/theme';
import ItemLine from '../ItemLine';
import Picture from '../Picture';
import Text from '../Text';

/** The product that a review is about. */
export default function ProductHeading({ product: { name, brand, imageUrls = [] } }) {
  const picture = <Picture thumbnail url={imageUrls[0]} size={52} radius={radii.md} />;
  return (
    <ItemLine leading={picture} title={name} opens={false}>
      {Boolean(brand) && (
        <Text variant="caption" numberOfLines={1}>
          {brand}
        </Text>
      )}
    </ItemLine>
  );
}
