import { useEffect, useState } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../../domain/limits';
import { useClearance, useIsCramped } from '../../hooks/useLayout';
import { useAnnouncement } from '../../hooks/useScreen';
import { useHasLasted } from '../../hooks/useTimers';
import { t } from '../../i18n';
import { savePreferences } from '../../services/preferences';
import { keyboardScrolling } from '../../utils/focus';
import { colors, radii, space } from '../../utils/theme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Logo from '../Logo';
import Notice from '../Notice';
import PageTitle from '../PageTitle';
import Illustration from './Illustration';

const CARDS = [
  {
    words: 'onboarding.scan',
    icon: 'barcode-outline',
    satellites: [{ icon: 'shield-checkmark', tone: 'done' }, { icon: 'water' }],
  },
  {
    words: 'onboarding.request',
    icon: 'camera-outline',
    satellites: [{ icon: 'time', tone: 'waiting' }, { icon: 'paper-plane' }],
  },
  {
    words: 'onboarding.discover',
    icon: 'sparkles-outline',
    satellites: [{ icon: 'star', tone: 'waiting' }, { icon: 'storefront' }],
  },
  {
    words: 'common.disclaimer',
    icon: 'medkit-outline',
    satellites: [{ icon: 'information', tone: 'progress' }, { icon: 'heart' }],
  },
];

/** Three cards about the app, then the medical disclaimer. */
export default function Onboarding() {
  const { top, bottom, side } = useClearance();
  const isCramped = useIsCramped();
  const [position, setPosition] = useState(0);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { words, ...picture } = CARDS[position];
  const title = t(`${words}.title`);
  const isDisclaimer = position === CARDS.length - 1;
  const canAcknowledge = useHasLasted(isDisclaimer, DOUBLE_TAP_MS);
  useAnnouncement(title);

  useEffect(() => {
    if (Platform.OS !== 'android' || position === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setPosition(position - 1);
      return true;
    });
    return () => subscription.remove();
  }, [position]);

  const acknowledge = () => savePreferences({ disclaimerAck: true }).catch(() => setHasSaveFailed(true));
  const forward = isDisclaimer
    ? { title: t('onboarding.understand'), disabled: !canAcknowledge, onPress: acknowledge }
    : { title: t('common.next'), onPress: () => setPosition(position + 1) };

  return (
    <View
      role="main"
      style={[
        styles.page,
        { paddingTop: top + space.lg, paddingBottom: bottom + space.md, paddingHorizontal: side + space.sm },
      ]}
    >
      <View style={styles.logo}>
        <Logo />
      </View>
      <ScrollView aria-live="polite" {...keyboardScrolling()} contentContainerStyle={styles.card}>
        {!isCramped && <Illustration {...picture} />}
        <PageTitle
          align="center"
          eyebrow={t(`${words}.eyebrow`)}
          title={title}
          subtitle={t(`${words}.message`)}
        />
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={t('onboarding.step', { position: position + 1, count: CARDS.length })}
        style={styles.dots}
      >
        {CARDS.map((card, place) => (
          <View key={card.words} style={[styles.dot, place === position && styles.currentDot]} />
        ))}
      </View>
      {hasSaveFailed && <Notice tone="failed" message={t('onboarding.saveFailed')} />}
      <ButtonRow>
        {position > 0 && (
          <Button
            grow={isCramped}
            variant="secondary"
            title={t('common.back')}
            onPress={() => setPosition(position - 1)}
          />
        )}
        <Button grow {...forward} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.xl, backgroundColor: colors.page },
  logo: { alignItems: 'center' },
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxxl },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.outline },
  currentDot: { width: 24, backgroundColor: colors.primary },
});
