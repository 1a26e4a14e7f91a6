import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { TILE_PIXELS } from '../../domain/mapTiles';

/** Map tiles as plain pictures, placed around the middle of their parent. */
export default function TileImages({ tiles }) {
  return (
    <View style={styles.centre}>
      {tiles.map(({ x, y, uri, left, top }) => (
        <Image
          key={`${x}-${y}`}
          testID="tile"
          source={{ uri }}
          alt=""
          accessibilityLabel=""
          style={[styles.tile, { left: Math.round(left), top: Math.round(top) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { position: 'absolute', left: '50%', top: '50%' },
  tile: { position: 'absolute', width: TILE_PIXELS, height: TILE_PIXELS },
});
