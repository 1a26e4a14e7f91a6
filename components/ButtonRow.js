import { StyleSheet, View } from 'react-native';
import { space } from '../utils/theme';

/** Buttons side by side, wrapping when large text leaves no room. */
export default function ButtonRow({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
