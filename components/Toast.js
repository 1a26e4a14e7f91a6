import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClearance } from '../hooks/useLayout';
import { useAnnouncement } from '../hooks/useScreen';
import { hideToast, useToast } from '../stores/toast';
import { colors, radii, shadows, sizes, space } from '../utils/theme';
import Button from './Button';
import Text from './Text';

const SHOWN_MS = 3000;
const SHOWN_WITH_ACTION_MS = 6000;

/** Draws what `showToast` was last given. Mounted once, by the root layout. */
export default function Toast() {
  const toast = useToast((state) => state.toast);
  const { bottom, side } = useClearance();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <View
      role="status"
      style={[styles.region, { left: side, right: side, bottom: bottom + sizes.tabBar + space.xxl }]}
    >
      {toast && (
        <View style={[styles.toast, !toast.action && styles.untouchable]}>
          <Text variant="label" color="onDark" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && <Button variant="onDark" compact title={toast.action.label} onPress={act} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 6,
    paddingLeft: space.lg,
    borderRadius: radii.button,
    backgroundColor: colors.ink,
    ...shadows.bar,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: space.sm },
});
