import { ScrollView, StyleSheet } from 'react-native';
import { sizes, space } from '../utils/theme';

/** A short row that scrolls sideways and runs out to the page's edges. */
export default function Rail({ gap = space.md, style, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.rail, style]}
      contentContainerStyle={[styles.content, { gap }]}
      {...props}
    />
  );
}

// The vertical padding keeps the cards' shadows from being cut off.
const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter, marginVertical: -space.sm },
  content: { paddingHorizontal: sizes.gutter, paddingVertical: space.sm },
});
