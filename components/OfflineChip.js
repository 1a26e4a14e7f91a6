import { StyleSheet, View } from 'react-native';
import { useOnline } from '../hooks/useApi';
import { t } from '../i18n';
import { formatAge } from '../utils/dates';
import { space } from '../utils/theme';
import StatusCapsule from './StatusCapsule';
import Text from './Text';

/** Shows while there is no connection, or whenever `visible` says so. `updatedAt` adds the data's age. */
export default function OfflineChip({ visible, updatedAt, style }) {
  const isOnline = useOnline();
  if (!(visible ?? !isOnline)) return null;
  return (
    <View role="status" style={[styles.line, style]}>
      <StatusCapsule tone="waiting" icon="cloud-offline-outline" label={t('common.offline.chip')} />
      {Boolean(updatedAt) && (
        <Text variant="caption">{t('common.offline.age', { age: formatAge(updatedAt) })}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
