import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useClearance } from '../../hooks/useLayout';
import { t } from '../../i18n';
import { colors, radii } from '../../utils/theme';
import PhotoViewer from '../PhotoViewer';
import Picture from '../Picture';
import Pressable from '../Pressable';
import Rail from '../Rail';

// Leaves room for the verdict above and the name below on a small phone.
const HEIGHT_SHARE = 0.32;

/** A product's photos, square and uncropped. Tapping one fills the screen. */
export default function Gallery({ urls }) {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * useClearance().side, Math.round(height * HEIGHT_SHARE));
  const [openIndex, setOpenIndex] = useState(null);

  const photos = urls.map((url, index) => (
    <Pressable
      key={url}
      label={t('product.openPhoto', { position: index + 1, count: urls.length })}
      onPress={() => setOpenIndex(index)}
    >
      <Picture url={url} fit="contain" size={size} radius={radii.card} style={styles.photo} />
    </Pressable>
  ));

  return (
    <>
      {photos.length > 1 ? <Rail>{photos}</Rail> : <View style={styles.single}>{photos}</View>}
      <PhotoViewer urls={urls} index={openIndex} onClose={() => setOpenIndex(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  single: { alignItems: 'center' },
  photo: { backgroundColor: colors.card },
});
