import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../hooks/useLayout';
import { space } from '../utils/theme';
import Icon from './Icon';
import Text from './Text';

/** What a card in a list shows: a `leading` picture, a title over `children`, and a chevron if it `opens`. */
export default function ItemLine({ leading, title, opens = true, children }) {
  const isCramped = useIsCramped();
  return (
    <View style={[styles.line, !isCramped && styles.row]}>
      {leading}
      <View style={[styles.words, !isCramped && styles.fill]}>
        <Text variant="strong" numberOfLines={isCramped ? 4 : 2}>
          {title}
        </Text>
        {children}
      </View>
      {opens && !isCramped && <Icon name="chevron-forward" size={18} color="chevron" />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { gap: space.xxs },
  fill: { flex: 1 },
});
