import { StyleSheet, View } from 'react-native';
import { useClearance } from '../../hooks/useLayout';
import { t } from '../../i18n';
import { sizes } from '../../utils/theme';
import IconButton from '../IconButton';
import Text from '../Text';

export default function PhotoViewerBar({ index, count, onClose }) {
  const { top } = useClearance();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <Text variant="label" color="onDark" aria-live="polite">
        {t('common.photos.position', { position: index + 1, count })}
      </Text>
      <IconButton icon="close" variant="scrim" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: sizes.gutter,
  },
});
