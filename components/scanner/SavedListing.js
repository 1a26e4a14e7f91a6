import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme';
import VerdictCard from '../product/VerdictCard';
import Text from '../Text';

/** A verdict with the little that the device knows of its product. */
export default function SavedListing({ listing }) {
  return (
    <View style={styles.listing}>
      <View>
        {Boolean(listing.brand) && <Text variant="eyebrow">{listing.brand}</Text>}
        <Text variant="serifHeading">{listing.name}</Text>
      </View>
      <VerdictCard listing={listing} />
    </View>
  );
}

const styles = StyleSheet.create({
  listing: { gap: space.md },
});
