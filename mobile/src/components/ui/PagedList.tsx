import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/hooks/online';
import type { Pages } from '@/hooks/paging';
import { colors, space } from '@/theme';
import { LoadFailure } from './LoadFailure';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  pages: Pages<Item>;
  empty: ReactElement;
  skeleton?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

const idOf = (item: { id: string }): string => item.id;

/** A list from the server, with its loading, empty and error states, infinite scroll and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  pages,
  empty,
  skeleton = <Skeleton />,
  ...list
}: PagedListProps<Item>): ReactElement {
  const { items, error, loadingMore, loadMore, retry, refresh } = pages;
  const [refreshing, setRefreshing] = useState(false);
  const online = useIsOnline();
  const pull = (): void => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };

  return (
    <View style={styles.fill}>
      {items && error && online && (
        <Notice banner tone="warning" message={error.message} action={{ label: 'Retry', onPress: retry }} />
      )}
      <FlashList
        data={items ?? []}
        keyExtractor={idOf}
        keyboardShouldPersistTaps="handled"
        // The default would hold the old first row in place and hide what a refresh brings.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        refreshControl={
          <RefreshControl refreshing={refreshing} onRefresh={pull} tintColor={colors.secondary} />
        }
        ListEmptyComponent={items ? empty : error ? <LoadFailure error={error} onRetry={retry} /> : skeleton}
        ListFooterComponent={
          loadingMore ? (
            <ActivityIndicator aria-label="Loading more" color={colors.secondary} style={styles.more} />
          ) : null
        }
        {...list}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, more: { padding: space.xl } });
