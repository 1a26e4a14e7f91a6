import { radii } from '../../utils/theme';
import ItemLine from '../ItemLine';
import Picture from '../Picture';
import Text from '../Text';

/** The product that a review or report is about, above any `children`. */
export default function ProductHeading({
  product: { name, brand, imageUrls = [] },
  opens = false,
  children,
}) {
  const picture = <Picture thumbnail url={imageUrls[0]} size={52} radius={radii.md} />;
  return (
    <ItemLine leading={picture} title={name} opens={opens}>
      {Boolean(brand) && (
        <Text variant="caption" numberOfLines={1}>
          {brand}
        </Text>
      )}
      {children}
    </ItemLine>
  );
}
