import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useClearance } from '../../hooks/useClearance';
import { t } from '../../i18n';
import { colors, radii, space } from '../../utils/theme';
import PhotoViewer from '../PhotoViewer';
import Picture from '../Picture';
import Pressable from '../Pressable';
import StatusCapsule from '../StatusCapsule';

// Leaves room for the verdict above and the name below on a small phone.
const HEIGHT_SHARE = 0.34;

/** A product's photos, a page each. Tapping one fills the screen. */
export default function Gallery({ urls }) {
  const window = useWindowDimensions();
  const width = window.width - 2 * useClearance().side;
  const size = { width, height: Math.min(width, Math.round(window.height * HEIGHT_SHARE)) };
  const [page, setPage] = useState(0);
  const [openIndex, setOpenIndex] = useState(null);
  const count = urls.length;

  return (
    <View style={styles.gallery}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {urls.map((url, index) => (
          <Pressable
            key={url}
            label={t('product.openPhoto', { position: index + 1, count })}
            onPress={() => setOpenIndex(index)}
          >
            <Picture url={url} fit="contain" style={[styles.photo, size]} />
          </Pressable>
        ))}
      </ScrollView>
      {count > 1 && (
        <StatusCapsule
          plain
          tone="ink"
          label={t('common.photos.position', { position: Math.min(page + 1, count), count })}
          style={styles.counter}
        />
      )}
      <PhotoViewer urls={urls} index={openIndex} onClose={() => setOpenIndex(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { overflow: 'hidden', borderRadius: radii.card },
  photo: { backgroundColor: colors.card },
  counter: { position: 'absolute', right: space.md, bottom: space.md, pointerEvents: 'none' },
});
