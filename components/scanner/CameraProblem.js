import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useScreen';
import { t } from '../../i18n';
import { canOpenDeviceSettings, openDeviceSettings } from '../../services/deviceSettings';
import { space } from '../../utils/theme';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';

/** Stands in for the camera's picture when permission is denied or no camera starts. */
export default function CameraProblem({ status: { state, canAskAgain }, onRetry }) {
  const hasSettings = state === 'denied' && canOpenDeviceSettings;
  const problem = state === 'denied' && !hasSettings ? 'blockedInBrowser' : state;
  const title = t(`scan.camera.${problem}.title`);
  useAnnouncement(title);

  return (
    <View style={styles.problem}>
      <Icon name={state === 'denied' ? 'camera-outline' : 'videocam-off-outline'} size={56} color="rose" />
      <Text variant="serifTitle" color="onDark" heading={2} align="center">
        {title}
      </Text>
      <Text variant="supporting" color="onDarkSupporting" align="center" style={styles.message}>
        {t(`scan.camera.${problem}.message`)}
      </Text>
      {hasSettings && <Button title={t('scan.camera.settings')} onPress={() => openDeviceSettings()} />}
      {(!hasSettings || canAskAgain) && (
        <Button compact variant="onDark" title={t('scan.camera.retry')} onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { alignItems: 'center', gap: space.sm },
  message: { maxWidth: 340, marginBottom: space.sm },
});
