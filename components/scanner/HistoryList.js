import { FlatList, StyleSheet } from 'react-native';
import { useScreenPadding } from '../../hooks/useLayout';
import { t } from '../../i18n';
import { keyboardScrolling } from '../../utils/focus';
import { space } from '../../utils/theme';
import CatalogCopyCard from '../catalogCopy/CatalogCopyCard';
import EmptyState from '../EmptyState';
import SkeletonCards from '../SkeletonCards';
import HistoryRow from './HistoryRow';

export default function HistoryList({ entries, isLoaded }) {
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
