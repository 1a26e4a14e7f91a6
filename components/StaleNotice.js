import { StyleSheet, View } from 'react-native';
import { useOnline } from '../hooks/useApi';
import { t } from '../i18n';
import { space } from '../utils/theme';
import Button from './Button';
import OfflineChip from './OfflineChip';

/** The Offline chip over cached data that cannot be refreshed, with a retry when only the server is at fault. */
export default function StaleNotice({ query, style }) {
  const isOnline = useOnline();
  if (query.data === undefined || (isOnline && !query.isRefetchError)) return null;
  return (
    <View style={[styles.line, style]}>
      <OfflineChip visible updatedAt={query.dataUpdatedAt} style={styles.chip} />
      {isOnline && (
        <Button
          compact
          variant="quiet"
          title={t('common.retry')}
          busy={query.isFetching}
          onPress={() => query.refetch()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  chip: { flex: 1 },
});
