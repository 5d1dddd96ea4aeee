import { formatFlightTally, formatMonth, type FlightListing } from '@rotorbook/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { usePathname, useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '@/store/usePullToRefresh';
import { PAGE_INSET, space } from '@/theme';
import { ListCell } from '@/ui/ListCell';
import { SectionHeading } from '@/ui/SectionHeading';

import { FlightRow } from './FlightRow';
import type { FoundFlights } from './useFoundFlights';

type Entry = FlightListing['entries'][number];

const keyOf = (entry: Entry) => ('month' in entry ? entry.month : entry.id);
const kindOf = (entry: Entry) => ('month' in entry ? 'month' : 'flight');

// Holding the old first row in place would push a flight just logged out of sight above it.
const LET_ROWS_MOVE = { disabled: true };

type FlightListProps = { found: FoundFlights; header?: ReactElement; empty: ReactElement };

/** Flights under month headings. */
export function FlightList({ found, header, empty }: FlightListProps) {
  const { entries, query, filter } = found;
  const list = useRef<FlashListRef<Entry>>(null);
  const pathname = usePathname();
  const { bottom } = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh();
  useScrollToTop(list);
  // What stands above the search box goes when a search begins, which could carry it out of view.
  const searching = query.trim() !== '';
  useEffect(() => list.current?.scrollToTop({ animated: false }), [filter, searching]);

  const renderEntry = ({ item }: { item: Entry }) =>
    'month' in item ? (
      <SectionHeading
        title={formatMonth(item.month)}
        note={formatFlightTally(item)}
        style={styles.month}
      />
    ) : (
      <FlightRow flight={item} open={pathname === `/flight/${item.id}`} query={query} />
    );

  return (
    <View role="group" aria-label="Flights" style={styles.list}>
      <FlashList
        ref={list}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={keyOf}
        getItemType={kindOf}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={LET_ROWS_MOVE}
        keyboardShouldPersistTaps="handled"
        // The web would take the focus from the search box on any scroll, not only on a drag.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={{ paddingHorizontal: PAGE_INSET, paddingBottom: space.lg + bottom }}
        {...pullToRefresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  month: { paddingTop: space.xxs, paddingBottom: space.sm },
});
