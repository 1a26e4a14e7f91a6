import { StyleSheet, View } from 'react-native';
import { radii, space } from '../../utils/theme';
import Picture from '../Picture';
import Text from '../Text';

/** The product that a review is about. */
export default function ProductHeading({ product: { name, brand, imageUrls = [] } }) {
  return (
    <View style={styles.heading}>
      <Picture thumbnail url={imageUrls[0]} size={52} radius={radii.md} />
      <View style={styles.words}>
        {Boolean(brand) && <Text variant="eyebrow">{brand}</Text>}
        <Text variant="serifHeading">{name}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
