import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useClearance, useKeyboardOpen } from '../../hooks/useLayout';
import { useDocumentTitle } from '../../hooks/useScreen';
import { t } from '../../i18n';
import { colors, radii, sizes, space } from '../../utils/theme';
import { BAR_TEXT_SCALE } from '../../utils/typography';
import IconButton from '../IconButton';
import Text from '../Text';

/** The Scanner's dark page: `camera` behind `children`, over a strip with its `controls` and `manualEntry`. */
export default function ScannerFrame({ camera, controls, manualEntry, children }) {
  const { top, side, tabBar } = useClearance();
  const isFocused = useIsFocused();
  const isKeyboardOpen = useKeyboardOpen();
  useDocumentTitle(t('scan.title'));
  const sides = { paddingHorizontal: side };

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.stage}>
        {camera}
        <View style={[styles.header, sides, { paddingTop: top }]}>
          <Text variant="serifHeading" color="onDark" heading={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {t('scan.title')}
          </Text>
          <IconButton icon="time-outline" variant="onDark" label={t('scan.history.title')} href="/history" />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.centre, sides]}>
          {children}
        </ScrollView>
      </View>
      <View style={[styles.strip, sides, { paddingBottom: (isKeyboardOpen ? 0 : tabBar) + space.xl }]}>
        <View style={[styles.controls, isKeyboardOpen && styles.hidden]}>{controls}</View>
        <View style={styles.manualEntry}>{manualEntry}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ink },
  stage: {
    flex: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: space.xs,
    backgroundColor: colors.scrim,
  },
  centre: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.lg },
  strip: { gap: space.md, paddingTop: space.md },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  hidden: { display: 'none' },
  manualEntry: { padding: space.sm, borderRadius: radii.lg, backgroundColor: colors.card },
});
