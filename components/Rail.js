import { Platform, ScrollView, StyleSheet } from 'react-native';
import { sizes, space } from '../utils/theme';

// A browser does not scroll to what the keyboard reaches if a sliver of it already shows.
function showFocused({ target }) {
  if (target.matches(':focus-visible')) target.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

/** A short row that scrolls sideways and runs out to the page's edges. */
export default function Rail({ gap = space.md, style, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onFocus={Platform.OS === 'web' ? showFocused : undefined}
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
