import { t } from '../../i18n';
import { formatAge } from '../../utils/dates';
import { radii } from '../../utils/theme';
import CapsuleRow from '../CapsuleRow';
import Card from '../Card';
import ItemLine from '../ItemLine';
import Picture from '../Picture';
import Text from '../Text';
import OutcomeCapsule from './OutcomeCapsule';

/** The two products that eight typed digits can mean. */
export default function ListingChoices({ listings, onChoose }) {
  return listings.map(({ barcode, name, brand, verdict, imageUrl, asOf }) => (
    <Card
      key={barcode}
      label={[name, brand, t(`scan.outcomes.${verdict}`)].filter(Boolean).join(', ')}
      haptic={null}
      onPress={() => onChoose(barcode)}
    >
      <ItemLine
        title={name}
        leading={
          <Picture url={imageUrl} thumbnail size={52} radius={radii.md} fallbackIcon="barcode-outline" />
        }
      >
        {Boolean(brand) && <Text variant="caption">{brand}</Text>}
        <CapsuleRow>
          <OutcomeCapsule outcome={verdict} />
        </CapsuleRow>
        {Boolean(asOf) && <Text variant="caption">{t('product.savedAge', { age: formatAge(asOf) })}</Text>}
      </ItemLine>
    </Card>
  ));
}
