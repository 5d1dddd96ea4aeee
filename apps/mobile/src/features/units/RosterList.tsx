import {
  describeUnjudgedAviators,
  describeNoShortfalls,
  findByName,
  type Roster,
  SHORTFALL_HORIZONS,
} from '@rotorbook/domain';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_INSET, space } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { EmptyView } from '@/ui/EmptyView';
import { ListCell } from '@/ui/ListCell';
import { SearchField } from '@/ui/SearchField';
import { Segments } from '@/ui/Segments';

import { AviatorSheet } from './AviatorSheet';
import { RosterCard } from './RosterCard';
import { RosterHero } from './RosterHero';
import { aviatorLines, shortfallLines } from './rosterLines';

const LISTS = [
  { value: 'roster', label: 'Roster' },
  { value: 'shortfalls', label: 'Shortfalls' },
];

type RosterListProps = {
  roster: Roster;
  notice: ReactNode;
  refreshing: boolean;
  onRefresh: () => void;
};

export function RosterList({ roster, notice, ...refresh }: RosterListProps) {
  const { bottom } = useSafeAreaInsets();
  const [list, setList] = useState('roster');
  const [daysAhead, setDaysAhead] = useState<number>(SHORTFALL_HORIZONS[0]);
  const [typed, setTyped] = useState('');
  const [openId, setOpenId] = useState<string>();
  const found = findByName(roster.aviators, typed);
  const blindSpots = list === 'shortfalls' && describeUnjudgedAviators(found);
  const opened = roster.aviators.find(({ userId }) => userId === openId);

  const header = (
    <Column gap="sm" style={styles.header}>
      {notice}
      <RosterHero roster={roster} />
      <Segments label="List" options={LISTS} value={list} onChange={setList} />
      <SearchField
        label="Find an aviator"
        placeholder="Find an aviator"
        value={typed}
        onChangeText={setTyped}
      />
      {list === 'shortfalls' && (
        <Segments
          label="Look ahead"
          options={SHORTFALL_HORIZONS.map((days) => ({ value: days, label: `${days} days` }))}
          value={daysAhead}
          onChange={setDaysAhead}
        />
      )}
      <Caption>{blindSpots}</Caption>
    </Column>
  );
  const nothing =
    found.length === 0 ? (
      <EmptyView icon="search-outline" title="Nothing matches" message="Try another name." />
    ) : (
      <EmptyView
        icon="shield-checkmark-outline"
        title="No shortfalls"
        message={describeNoShortfalls(daysAhead)}
      />
    );

  return (
    <>
      <FlashList
        {...refresh}
        data={list === 'roster' ? aviatorLines(found) : shortfallLines(found, daysAhead)}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <RosterCard line={item} onPress={() => setOpenId(item.aviator.userId)} />
        )}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        ListEmptyComponent={nothing}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={{ paddingHorizontal: PAGE_INSET, paddingBottom: space.lg + bottom }}
      />
      {opened && <AviatorSheet aviator={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.xxs },
});
