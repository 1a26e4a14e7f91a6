import { StyleSheet, View } from 'react-native';
import { printedBarcode } from '../../domain/barcode';
import { useCategories } from '../../hooks/useCatalog';
import { space } from '../../utils/theme';
import Card from '../Card';
import Text from '../Text';
import RequestStatus from './RequestStatus';

/** The card that opens a request's page: what was sent and its status, above any `children`. */
export default function RequestSummary({ request, children }) {
  const category = useCategories().items.find(({ id }) => id === request.categoryId);
  return (
    <Card>
      <View style={styles.words}>
        <Text variant="eyebrow">{[request.brand, category?.name].filter(Boolean).join(' · ')}</Text>
        <Text variant="serifTitle" heading={2}>
          {request.name}
        </Text>
      </View>
      <View style={styles.line}>
        <Text selectable variant="code">
          {printedBarcode(request.barcode, request.symbology)}
        </Text>
        <RequestStatus status={request.status} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
