import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { goBack } from '../../utils/navigation';
import { sizes, space, surfaces } from '../../utils/theme';
import { BAR_TEXT_SCALE } from '../../utils/typography';
import IconButton from '../IconButton';
import Text from '../Text';

export default function Header({ title, actions, backTo, onBack = () => goBack(backTo) }) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      </View>
      {Boolean(title) && (
        <Text
          variant="barTitle"
          heading={1}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...surfaces.bar,
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xxs,
  },
  side: { flexGrow: 1, flexShrink: 0, minWidth: sizes.touch, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, paddingHorizontal: space.xs },
});
