import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { useIsCramped } from '../../hooks/useLayout';
import { t } from '../../i18n';
import { colors, radii, sizes, space } from '../../utils/theme';
import IconButton from '../IconButton';
import Text from '../Text';

const HEIGHT_SHARE = 0.86;
// With any tab index, even -1, a browser's focus trap would stop on the backdrop.
const BACKDROP_PROPS = { 'aria-hidden': true, accessible: false, tabIndex: null };

export default function SheetSurface({ visible, onClose, onHidden, eyebrow, title, footer, children }) {
  const sheet = useRef(null);
  const { width, height } = useWindowDimensions();
  // Pinned under large text, the buttons would leave the body no room.
  const isFooterPinned = !useIsCramped();
  const [hideCount, setHideCount] = useState(0);

  // The library keeps the callbacks of its first render, so they reach the current ones through a ref and state.
  const latestOnClose = useRef(onClose);
  useEffect(() => {
    latestOnClose.current = onClose;
  });
  const requestClose = useCallback(() => {
    latestOnClose.current();
    return false;
  }, []);

  const isShown = useRef(false);
  const reportHidden = useEffectEvent(onHidden);
  useEffect(() => {
    if (visible) {
      isShown.current = true;
      sheet.current.show();
    } else if (isShown.current) sheet.current.hide();
    else reportHidden();
  }, [visible, hideCount]);

  function finishHiding() {
    isShown.current = false;
    setHideCount((count) => count + 1);
  }

  // In a browser the library's dialog has no name, and takes the focus itself because it opens empty.
  function adoptDialog(node) {
    const dialog = node?.closest?.('[aria-modal]');
    if (!dialog) return;
    dialog.setAttribute('aria-label', title);
    if (node.ownerDocument.activeElement.contains(node))
      node.querySelector('button').focus({ preventScroll: true });
  }

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      drawUnderStatusBar={false}
      overdrawEnabled={false}
      overlayColor={colors.ink}
      defaultOverlayOpacity={0.45}
      backdropProps={BACKDROP_PROPS}
      containerStyle={[styles.sheet, { width: Math.min(width, sizes.content) }]}
      indicatorStyle={styles.handle}
      onRequestClose={requestClose}
      onClose={finishHiding}
    >
      <View
        ref={adoptDialog}
        onAccessibilityEscape={requestClose}
        style={[styles.frame, { maxHeight: height * HEIGHT_SHARE }]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            {Boolean(eyebrow) && <Text variant="eyebrow">{eyebrow}</Text>}
            <Text variant="serifTitle" heading={2} numberOfLines={3}>
              {title}
            </Text>
          </View>
          <IconButton icon="close" variant="inset" label={t('common.close')} onPress={requestClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.body}
        >
          {children}
          {footer && !isFooterPinned && <View style={styles.actions}>{footer}</View>}
        </ScrollView>
        {footer && isFooterPinned && <View style={[styles.actions, styles.footer]}>{footer}</View>}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: { width: 40, height: 4, marginTop: space.sm, backgroundColor: colors.outline },
  frame: { flexShrink: 1, paddingBottom: space.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: space.xs,
  },
  titles: { flex: 1, gap: space.xxs },
  scroll: { flexGrow: 0, flexShrink: 1 },
  body: { gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.md },
  actions: { gap: space.sm },
  footer: { paddingHorizontal: space.xl, paddingTop: space.xs, paddingBottom: space.md },
});
