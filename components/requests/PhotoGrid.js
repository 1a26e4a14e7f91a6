import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { radii, space } from '../../utils/theme';
import PhotoViewer from '../PhotoViewer';
import Picture from '../Picture';
import Pressable from '../Pressable';

/** Square photos that open full screen, each above whatever `renderBelow(url, number)` gives. */
export default function PhotoGrid({ urls, columns, isPrivate = true, renderBelow }) {
  const [openIndex, setOpenIndex] = useState(null);
  return (
    <View style={styles.grid}>
      {urls.map((url, index) => (
        <View key={`${index}-${url}`} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Pressable label={t('requests.photo', { number: index + 1 })} onPress={() => setOpenIndex(index)}>
            <Picture thumbnail url={url} isPrivate={isPrivate} radius={radii.md} style={styles.photo} />
          </Pressable>
          {renderBelow?.(url, index + 1)}
        </View>
      ))}
      <PhotoViewer urls={urls} index={openIndex} isPrivate={isPrivate} onClose={() => setOpenIndex(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  photo: { aspectRatio: 1 },
});
