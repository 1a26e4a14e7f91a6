import { useIsFocused } from 'expo-router';
import { Platform, StyleSheet, View } from 'react-native';
import { InTabsContext } from '../../hooks/useLayout';
import { useHolder } from '../../stores/session';

/**
 * Wraps each tab. It hides those behind the current one, which a browser's keyboard would otherwise reach, and
 * starts each afresh when a person's traces are erased, so that their search or city goes too.
 */
export default function TabScene({ children }) {
  const isFocused = useIsFocused();
  const erasures = useHolder((state) => state.erasures);
  return (
    <InTabsContext value>
      <View key={erasures} style={[styles.scene, !isFocused && styles.behind]}>
        {children}
      </View>
    </InTabsContext>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  behind: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
