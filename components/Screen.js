import { useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../hooks/useApi';
import { ScreenPaddingContext, useClearance, useKeyboardOpen } from '../hooks/useLayout';
import { useDocumentTitle } from '../hooks/useScreen';
import { keyboardScrolling } from '../utils/focus';
import { colors, radii, sizes, space, surfaces } from '../utils/theme';
import ErrorBoundary from './ErrorBoundary';
import Header from './frame/Header';

/**
 * A page under a floating header, with an optional floating `footer`. Its `layout` is `scroll`, `fixed` (fills the
 * space between the bars) or `list` (the child scrolls by itself and takes `useScreenPadding()`). A `wide` one fills
 * its parent instead of keeping to the content column.
 */
export default function Screen({
  title,
  documentTitle = title,
  header,
  actions,
  onBack,
  backTo,
  footer,
  layout = 'scroll',
  wide = false,
  onRefresh,
  scrollProps,
  children,
}) {
  const { top, bottom, side: columnSide, tabBar } = useClearance();
  const side = wide ? sizes.gutter : columnSide;
  const isKeyboardOpen = useKeyboardOpen();
  const refresh = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(sizes.control + 2 * space.sm);
  useDocumentTitle(documentTitle);

  const barSide = side - sizes.gutter + sizes.barInset;
  const floor = tabBar ? tabBar + space.sm : bottom;
  const floatingHeight = floor + (footer ? footerHeight : 0);
  const padding = {
    paddingTop: top + (header === null ? 0 : sizes.header) + space.md,
    paddingBottom: (isKeyboardOpen ? 0 : floatingHeight) + space.lg,
    paddingHorizontal: side,
  };
  const content = <ErrorBoundary style={layout === 'list' && padding}>{children}</ErrorBoundary>;

  return (
    // Android draws edge to edge, so it no longer resizes the window for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={styles.fill}>
        <View style={[styles.statusBar, { height: top }]} />
        {header !== null && (
          <View style={[styles.header, { top, left: barSide, right: barSide }]}>
            {header ?? <Header title={title} actions={actions} onBack={onBack} backTo={backTo} />}
          </View>
        )}
        <View role="main" style={styles.fill}>
          {layout === 'scroll' && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={
                onRefresh && <RefreshControl {...refresh} progressViewOffset={padding.paddingTop} />
              }
              {...keyboardScrolling(padding)}
              contentContainerStyle={[styles.content, padding]}
              {...scrollProps}
            >
              {content}
            </ScrollView>
          )}
          {layout === 'fixed' && <View style={[styles.fill, styles.content, padding]}>{content}</View>}
          {layout === 'list' && <ScreenPaddingContext value={padding}>{content}</ScreenPaddingContext>}
        </View>
        {Boolean(footer) && (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { marginHorizontal: barSide },
              // Over a keyboard the bar takes its own room, so that it never covers the field being typed in.
              isKeyboardOpen ? styles.docked : [styles.floating, { bottom: floor }],
            ]}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  statusBar: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0, backgroundColor: colors.page },
  header: { position: 'absolute', zIndex: 2 },
  content: { flexGrow: 1, gap: space.lg },
  footer: { ...surfaces.bar, borderRadius: radii.xl, padding: 10, gap: space.sm },
  floating: { position: 'absolute', left: 0, right: 0 },
  docked: { marginBottom: space.sm },
});
