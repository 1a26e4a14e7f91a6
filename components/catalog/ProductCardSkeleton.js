import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme';
import Card from '../Card';
import Skeleton from '../Skeleton';

/** A row of two product cards that are on their way. */
export default function ProductCardSkeleton() {
  const card = (
    <Card padded={false} style={styles.card}>
      <Skeleton height={164} radius={0} />
      <View style={styles.words}>
        <Skeleton width="50%" height={10} />
        <Skeleton />
        <Skeleton width="40%" height={10} />
      </View>
    </Card>
  );
  return (
    <View style={styles.row}>
      {card}
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  card: { flex: 1 },
  words: { padding: space.md, gap: space.sm },
});
