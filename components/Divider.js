import { StyleSheet, View } from 'react-native';
import { colors } from '../utils/theme';

export default function Divider({ style }) {
  return <View style={[styles.rule, style]} />;
}

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: colors.hairline },
});
