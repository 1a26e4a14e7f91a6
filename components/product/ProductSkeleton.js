import { StyleSheet, View } from 'react-native';
import { radii, space } from '../../utils/theme';
import Card from '../Card';
import Skeleton from '../Skeleton';

export default function ProductSkeleton() {
  return (
    <View style={styles.page}>
      <Skeleton height={112} radius={radii.card} />
      <Skeleton height={240} radius={radii.card} />
      <Card>
        <Skeleton width="30%" height={12} />
        <Skeleton width="80%" height={28} />
        <Skeleton width="45%" height={16} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.lg },
});
