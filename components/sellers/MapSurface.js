import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';
import { MAP_ZOOM, TILE_PIXELS, WORLD_PIXELS } from '../../domain/mapTiles';
import { tileUrlTemplate } from '../../services/map/tileFolder';
import TileImages from './TileImages';

// A shade closer than the tiles' own zoom: the map can enlarge them, but has none to show if it rounds down.
const DEGREES_PER_POINT = (360 / WORLD_PIXELS) * 0.98;

/** The bundled tiles, through the platform's map where it can run. On Android that needs a Google key, or it crashes. */
export default function MapSurface({ tiles, place: { lat, lng }, size }) {
  if (Platform.OS === 'android' && !Constants.expoConfig.extra?.hasGoogleMapsKey)
    return <TileImages tiles={tiles} />;

  const region = {
    latitude: lat,
    longitude: lng,
    latitudeDelta: size.height * DEGREES_PER_POINT * Math.cos((lat * Math.PI) / 180),
    longitudeDelta: size.width * DEGREES_PER_POINT,
  };
  return (
    <MapView
      region={region}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      <UrlTile
        urlTemplate={tileUrlTemplate()}
        tileSize={TILE_PIXELS}
        maximumNativeZ={MAP_ZOOM}
        shouldReplaceMapContent
      />
    </MapView>
  );
}
