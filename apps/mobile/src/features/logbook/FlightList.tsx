import {
  type FlightListing,
  formatFlightTally,
  formatMonth,
  monthOf,
  type MonthTally,
} from '@rotorbook/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Selection } from '@/features/bulkEdit';
import { OpenIdContext } from '@/shell/usePaneLayout';
import { usePullToRefresh } from '@/store/usePullToRefresh';
import { PAGE_INSET, space, themed } from '@/theme';
import { ListCell } from '@/ui/ListCell';
import { SectionHeading } from '@/ui/SectionHeading';

import { FlightRow, SelectableRow } from './FlightRow';
import type { FoundFlights } from './useFoundFlights';

type Entry = FlightListing['entries'][number];

const isMonth = (entry: Entry) => 'month' in entry;
const keyOf = (entry: Entry) => (isMonth(entry) ? entry.month : entry.id);
const kindOf = (entry: Entry) => (isMonth(entry) ? 'month' : 'flight');
const headingOf = (tally: MonthTally) => ({
  title: formatMonth(tally.month),
  note: formatFlightTally(tally),
});

// Holding the old first row in place would push a flight just logged out of sight above it.
const LET_ROWS_MOVE = { disabled: true };

type FlightListProps = {
  found: FoundFlights;
  selection: Selection | null;
  header?: ReactElement;
  empty: ReactElement;
};

/** Flights under month headings. */
export function FlightList({ found, selection, header, empty }: FlightListProps) {
  const { entries, query, filter } = found;
  const styles = useStyles();
  const list = useRef<FlashListRef<Entry>>(null);
  const openId = useContext(OpenIdContext);
  const { bottom } = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh();
  useScrollToTop(list);
  // What stands above the search box goes when a search begins, which could carry it out of view.
  const searching = query.trim() !== '';
  useEffect(() => list.current?.scrollToTop({ animated: false }), [filter, searching]);

  // FlashList's own sticky headers need the native animation driver, which the web lacks.
  const [topMonth, setTopMonth] = useState<string>();
  const pinned = topMonth && entries.find((entry) => keyOf(entry) === topMonth);
  const followScroll = () => {
    const view = list.current;
    const isPastHeader = view && view.getAbsoluteLastScrollOffset() > view.getFirstItemOffset();
    const top = isPastHeader ? entries[view.getFirstVisibleIndex()] : undefined;
    setTopMonth(top && (isMonth(top) ? top.month : monthOf(top.date)));
  };

  const renderEntry = ({ item }: { item: Entry }) => {
    if (isMonth(item)) return <SectionHeading {...headingOf(item)} style={styles.month} />;
    if (selection) return <SelectableRow flight={item} query={query} selection={selection} />;
    return (
      <FlightRow flight={item} open={item.parts.some(({ id }) => id === openId)} query={query} />
    );
  };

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
        onScroll={followScroll}
        keyboardShouldPersistTaps="handled"
        // The web would take the focus from the search box on any scroll, not only on a drag.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={{ paddingHorizontal: PAGE_INSET, paddingBottom: space.lg + bottom }}
        {...pullToRefresh}
      />
      {pinned && isMonth(pinned) ? (
        <View aria-hidden style={styles.pinned}>
          <SectionHeading {...headingOf(pinned)} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  list: { flex: 1 },
  month: { paddingTop: space.xxs, paddingBottom: space.sm },
  pinned: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: PAGE_INSET,
    paddingBottom: space.xs,
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
