import { describeDate } from '@athlete/core/calendar';
import { kindOf, readLog, type LogEntry, type LogFilter } from '@athlete/core/progress/log';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TodaySessionCard } from '@/components/coach/TodaySessionCard';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/Chip';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/clock';
import { useTrainingLog } from '@/hooks/trainingLog';
import { training } from '@/stores/training/store';
import { space } from '@/theme';
import { ACTION_MENU_ROOM } from './ActionMenu';
import { EntryCard } from './EntryCard';
import { NothingLogged } from './NothingLogged';

// The list lays out every row that it is given, so a long history is handed over a page at a time.
const PAGE_ENTRIES = 100;
// FlashList would draw and measure the first rows two at a time.
const FIRST_SCREENFUL = { initialDrawBatchSize: 5 };
const NO_FILTER: LogFilter = { kind: 'all', query: '' };
const KINDS = [
  { kind: 'all', label: 'All', tone: 'accent' },
  { kind: 'workout', label: 'Workouts', tone: 'workout' },
  { kind: 'run', label: 'Runs', tone: 'run' },
] as const;

/** An entry, or the `YYYY-MM` of the month that it heads. */
type LogRow = LogEntry | string;

function underMonths(entries: readonly LogEntry[]): LogRow[] {
  return entries.flatMap((entry, index): LogRow[] => {
    const month = entry.date.slice(0, 7);
    return entries[index - 1]?.date.startsWith(month) ? [entry] : [month, entry];
  });
}

export function LogList(): ReactElement {
  const log = useTrainingLog();
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  const [limit, setLimit] = useState(PAGE_ENTRIES);
  const [refreshing, setRefreshing] = useState(false);
  const list = useRef<FlashListRef<LogRow>>(null);
  useScrollToTop(list);

  const shownFilter = useDeferredValue(filter);
  const entries = useMemo(() => readLog(log, shownFilter, limit), [log, shownFilter, limit]);
  const rows = useMemo(() => underMonths(entries), [entries]);
  const isEmpty = log.workouts.length + log.runs.length === 0;

  const refresh = (): void => {
    setRefreshing(true);
    void training.syncNow().then(() => setRefreshing(false));
  };

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => (typeof row === 'string' ? 'month' : kindOf(row))}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {typeof row === 'string' ? (
            <Text role="heading" aria-level={2} variant="label" ink="muted">
              {describeDate(`${row}-01`, 'month')}
            </Text>
          ) : (
            <EntryCard entry={row} today={today} />
          )}
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncNotices />
          <TodaySessionCard />
          {!isEmpty && (
            <View style={styles.filters}>
              <SearchField
                label="Search titles and exercises"
                value={filter.query}
                onChangeText={(query) => setFilter({ ...filter, query })}
              />
              <Row wrap>
                {KINDS.map(({ kind, ...chip }) => (
                  <ChoiceChip
                    key={kind}
                    {...chip}
                    selected={kind === filter.kind}
                    onPress={() => setFilter({ ...filter, kind })}
                  />
                ))}
              </Row>
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        isEmpty ? (
          <NothingLogged message="Workouts and runs gather here, with or without a connection." />
        ) : (
          <EmptyNotice icon="search" title="No sessions match" message="Try another word, or another kind.">
            <Button label="Show all sessions" look="tinted" onPress={() => setFilter(NO_FILTER)} />
          </EmptyNotice>
        )
      }
      onEndReached={() => entries.length === limit && setLimit(limit + PAGE_ENTRIES)}
      drawDistance={250}
      overrideProps={FIRST_SCREENFUL}
      onEndReachedThreshold={3}
      refreshing={refreshing}
      onRefresh={refresh}
      // Holding the position would leave a new entry hidden above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: ACTION_MENU_ROOM },
  header: { paddingTop: space.lg, gap: space.md },
  filters: { gap: space.xs, paddingBottom: space.sm },
  row: { paddingBottom: space.md },
});
