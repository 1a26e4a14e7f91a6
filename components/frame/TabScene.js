import { useIsFocused } from 'expo-router';
import { Platform, StyleSheet, View } from 'react-native';
import { InTabsContext } from '../../hooks/useLayout';

/** Wraps each tab. A browser would otherwise let the keyboard reach the tabs that lie behind the current one. */
export default function TabScene({ children }) {
  const isFocused = useIsFocused();
  return (
    <InTabsContext value>
      <View style={[styles.scene, !isFocused && styles.behind]}>{children}</View>
    </InTabsContext>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  behind: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
