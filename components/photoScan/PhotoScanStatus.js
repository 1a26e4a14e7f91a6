import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useApi';
import { useAnnouncement } from '../../hooks/useScreen';
import { describeError, t } from '../../i18n';
import { colors, space } from '../../utils/theme';
import EmptyState from '../EmptyState';
import Notice from '../Notice';
import Text from '../Text';
import FoundBarcodes from './FoundBarcodes';

function Introduction() {
  return (
    <>
      <Text variant="supporting">{t('photoScan.intro')}</Text>
      <Notice
        icon="lock-closed-outline"
        title={t('photoScan.privacyTitle')}
        message={t('photoScan.privacy')}
      />
    </>
  );
}

function Reading() {
  useAnnouncement(t('photoScan.reading'));
  return (
    <View style={styles.reading}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text variant="strong">{t('photoScan.reading')}</Text>
      <Text variant="supporting" align="center">
        {t('photoScan.readingHint')}
      </Text>
    </View>
  );
}

function Setback({ icon, title, message }) {
  useAnnouncement(title);
  return <EmptyState compact tone="neutral" icon={icon} title={title} message={message} />;
}

const VIEWS = {
  idle: Introduction,
  reading: Reading,
  found: ({ photo }) => <FoundBarcodes codes={photo.codes} onChoose={photo.confirm} />,
  noneFound: () => (
    <Setback icon="barcode-outline" title={t('photoScan.noneFound')} message={t('photoScan.noneFoundHint')} />
  ),
  unopenable: () => (
    <Setback icon="image-outline" title={t('photoScan.unopenable')} message={t('photoScan.unopenableHint')} />
  ),
  failed: ({ photo }) => (
    <Setback icon="alert-circle-outline" title={t('photoScan.failed')} message={describeError(photo.error)} />
  ),
};

export default function PhotoScanStatus({ photo }) {
  const isOnline = useOnline();
  const Current = VIEWS[photo.status];
  return (
    <View role="status" style={styles.status}>
      <Current photo={photo} />
      {!isOnline && photo.status !== 'found' && (
        <Notice
          tone="waiting"
          icon="cloud-offline-outline"
          title={t('photoScan.offlineTitle')}
          message={t('photoScan.offline')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.lg },
  reading: { alignItems: 'center', gap: space.sm, paddingVertical: space.xxl },
});
