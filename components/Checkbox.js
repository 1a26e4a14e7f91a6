import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../utils/theme';
import Icon from './Icon';
import Pressable from './Pressable';
import Text from './Text';

export default function Checkbox({ label, hint, checked = false, onChange, ...props }) {
  return (
    <Pressable
      role="checkbox"
      label={label}
      namedByContent
      accessibilityHint={hint}
      checked={checked}
      haptic="tick"
      onPress={() => onChange(!checked)}
      style={styles.row}
      {...props}
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} color={checked ? 'accent' : 'chevron'} />
      <View style={styles.words}>
        <Text>{label}</Text>
        {Boolean(hint) && <Text variant="caption">{hint}</Text>}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
