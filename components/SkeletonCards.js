import { StyleSheet, View } from 'react-native';
import { radii, space } from '../utils/theme';
import Card from './Card';
import Skeleton from './Skeleton';

/** The skeleton of a list of row cards. */
export default function SkeletonCards({ count = 3, thumbnail = 52 }) {
  return (
    <View style={styles.list}>
      {Array.from({ length: count }, (_, position) => (
        <Card key={position} row>
          {thumbnail > 0 && <Skeleton width={thumbnail} height={thumbnail} radius={radii.md} />}
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="40%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  lines: { flex: 1, gap: space.sm },
});
