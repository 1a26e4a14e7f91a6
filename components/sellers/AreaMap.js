import { useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useClearance } from '../../hooks/useLayout';
import { useCities, useTiles } from '../../hooks/useSellers';
import { t } from '../../i18n';
import { cityLabels } from '../../services/map/cities';
import { colors, radii, space } from '../../utils/theme';
import Icon from '../Icon';
import Text from '../Text';
import MapSurface from './MapSurface';

const HEIGHT = 200;
const PIN_SIZE = 36;
const LABEL_WIDTH = 160;
const DOT_SIZE = 6;

/** A view-only map of the area around a seller, as wide as the page, with the larger towns named. */
export default function AreaMap({ seller }) {
  const width = useWindowDimensions().width - 2 * useClearance().side;
  const size = useMemo(() => ({ width, height: HEIGHT }), [width]);
  const tiles = useTiles(seller, size);
  const cities = useCities().data;
  const labels = useMemo(() => (cities ? cityLabels(cities, seller, size) : []), [cities, seller, size]);

  return (
    <View style={styles.figure}>
      <View accessible role="img" aria-label={t('sellers.map', { name: seller.name })} style={styles.map}>
        {tiles && <MapSurface tiles={tiles} place={seller} size={size} />}
        <View style={styles.centre}>
          {labels.map(({ name, left, top }) => (
            <View key={name} style={[styles.town, { left: left - LABEL_WIDTH / 2, top: top - DOT_SIZE / 2 }]}>
              <View style={styles.dot} />
              <Text variant="captionSmall" color="body" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {name}
              </Text>
            </View>
          ))}
          <View style={styles.pin}>
            <Icon name="location" size={PIN_SIZE} />
          </View>
        </View>
      </View>
      <Text variant="captionSmall">{t('sellers.mapCaption')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: space.xs },
  map: {
    height: HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  centre: { position: 'absolute', left: '50%', top: '50%' },
  town: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill, backgroundColor: colors.chevron },
  pin: { position: 'absolute', width: PIN_SIZE, left: -PIN_SIZE / 2, top: -PIN_SIZE },
});
