import { StyleSheet, View } from 'react-native';
import { space } from '../utils/theme';

/** StatusCapsules side by side under a card's words, wrapping when there is no room. */
export default function CapsuleRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingVertical: space.xxs },
});
