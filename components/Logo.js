import { Image, StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { radii, space } from '../utils/theme';
import { BAR_TEXT_SCALE } from '../utils/typography';
import Text from './Text';

/** The app's mark beside its name. */
export default function Logo({ large = false }) {
  const size = large ? 44 : 30;
  return (
    <View style={styles.logo}>
      <Image
        aria-hidden
        source={require('../assets/mark.png')}
        style={[styles.mark, { width: size, height: size }]}
      />
      <Text
        variant={large ? 'serifTitle' : 'serifHeading'}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={styles.name}
      >
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  mark: { borderRadius: radii.pill },
  name: { flexShrink: 1 },
});
