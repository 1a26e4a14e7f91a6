import { StyleSheet, View } from 'react-native';
import { space } from '../utils/theme';
import Text from './Text';

/** The serif opener of a page whose header holds no title, such as a tab. */
export default function PageTitle({ eyebrow, title, subtitle, align }) {
  return (
    <View style={styles.opener}>
      {Boolean(eyebrow) && (
        <Text variant="eyebrow" align={align}>
          {eyebrow}
        </Text>
      )}
      <Text variant="display" heading={1} align={align}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="supporting" align={align}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  opener: { gap: space.xs, paddingTop: space.xs },
});
