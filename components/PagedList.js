import { useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../hooks/useApi';
import { useScreenPadding } from '../hooks/useLayout';
import { t } from '../i18n';
import { keyboardScrolling } from '../utils/focus';
import { colors, space } from '../utils/theme';
import LoadError from './LoadError';
import QueryView from './QueryView';
import StaleNotice from './StaleNotice';

// Longer than the gap between the taps of a double tap, and shorter than it takes to read a row and aim at it.
const SETTLING_MS = 600;

/**
 * A virtualised list over an infinite query whose pages are `{ items, nextCursor }`, for a Screen with
 * `layout="list"`. `items` replaces the query's rows, for a list that layers unsent writes over them.
 */
export default function PagedList({
  query,
  items,
  renderItem,
  keyOf = (item) => item.id,
  header,
  footer,
  skeleton,
  empty,
  columns = 1,
  onRefresh = query.refetch,
  ...list
}) {
  const padding = useScreenPadding();
  const refresh = usePullToRefresh(onRefresh);
  const pages = query.data?.pages;
  const loaded = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  // A row that moved between two fetches can be on both pages.
  const rows = [...new Map((items ?? loaded).map((item) => [keyOf(item), item])).values()];
  const cell = columns > 1 ? [styles.cell, styles.column, { width: `${100 / columns}%` }] : styles.cell;

  function loadMore() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage();
  }

  return (
    <FlatList
      key={columns}
      data={rows}
      numColumns={columns}
      columnWrapperStyle={columns > 1 ? styles.columns : undefined}
      keyExtractor={(item) => String(keyOf(item))}
      renderItem={({ item, index }) => (
        <Cell index={index} style={cell}>
          {renderItem(item, index)}
        </Cell>
      )}
      ListHeaderComponent={
        <View style={[styles.stack, header && styles.cell]}>
          {header}
          <StaleNotice query={query} style={!header && styles.cell} />
        </View>
      }
      ListEmptyComponent={
        <QueryView query={query} compact={Boolean(header)} skeleton={skeleton} showStale={false}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        <View style={styles.stack}>
          <NextPage query={query} />
          {Boolean(pages) && footer}
        </View>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={<RefreshControl {...refresh} progressViewOffset={padding?.paddingTop} />}
      keyboardShouldPersistTaps="handled"
      {...keyboardScrolling(padding)}
      contentContainerStyle={padding}
      {...list}
    />
  );
}

// A row that has just taken another's place is covered for a moment, so that a tap meant for that one does nothing.
function Cell({ index, style, children }) {
  const [settledIndex, setSettledIndex] = useState(index);
  useEffect(() => {
    if (index === settledIndex) return undefined;
    const timer = setTimeout(() => setSettledIndex(index), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [index, settledIndex]);

  return (
    <View style={style}>
      {children}
      {index !== settledIndex && (
        <View testID="settling-row" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

function NextPage({ query }) {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.spinner} />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <LoadError compact title={t('common.loadError.more')} error={query.error} onRetry={query.fetchNextPage} />
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  cell: { paddingBottom: space.md },
  columns: { marginHorizontal: -space.md / 2 },
  column: { paddingHorizontal: space.md / 2 },
  spinner: { padding: space.lg },
});
