import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import CatalogCopyCard from '../components/catalogCopy/CatalogCopyCard';
import ConfirmSheet from '../components/ConfirmSheet';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import HistoryRow from '../components/scanner/HistoryRow';
import Screen from '../components/Screen';
import SkeletonCards from '../components/SkeletonCards';
import { useScreenPadding } from '../hooks/useLayout';
import { t } from '../i18n';
import { clearHistory } from '../services/scanner/history';
import { useScanHistory } from '../stores/scan';
import { showToast } from '../stores/toast';
import { keyboardScrolling } from '../utils/focus';
import { space } from '../utils/theme';

export default function HistoryScreen() {
  const { entries, isLoaded } = useScanHistory();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearButton = (
    <IconButton icon="trash-outline" label={t('scan.history.clear')} onPress={() => setIsConfirming(true)} />
  );

  return (
    <Screen title={t('scan.history.title')} layout="list" actions={entries.length > 0 && clearButton}>
      <HistoryList entries={entries} isLoaded={isLoaded} />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('scan.history.clearTitle')}
        message={t('scan.history.clearMessage')}
        confirmTitle={t('scan.history.clearConfirm')}
        onConfirm={() => clearHistory().catch(() => showToast(t('scan.history.clearFailed')))}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function HistoryList({ entries, isLoaded }) {
  const padding = useScreenPadding();
  const empty = (
    <EmptyState
      icon="barcode-outline"
      title={t('scan.history.empty')}
      message={t('scan.history.emptyHint')}
      action={{ title: t('scan.history.emptyAction'), href: '/scan' }}
    />
  );
  return (
    <FlatList
      data={entries}
      keyExtractor={({ digits }) => digits}
      renderItem={({ item }) => <HistoryRow entry={item} />}
      ListHeaderComponent={<CatalogCopyCard />}
      ListEmptyComponent={isLoaded ? empty : <SkeletonCards />}
      {...keyboardScrolling(padding)}
      contentContainerStyle={[styles.list, padding]}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
});
