import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { FirstRunCard } from '@/features/onboarding';
import { LogbookHero } from '@/features/readiness';
import { ScreenOpenContext, usePaneLayout } from '@/shell/usePaneLayout';
import { useLogbook } from '@/store/logbookStore';
import { space } from '@/theme';
import { Column } from '@/ui/Column';

import { FlightList } from './FlightList';
import { LogbookAside } from './LogbookAside';
import { LogbookEmpty } from './LogbookEmpty';
import { LogbookHeader } from './LogbookHeader';
import { SearchControls } from './search/SearchControls';
import { useLogbookSearch } from './search/useLogbookSearch';

export function LogbookScreen() {
  const { wide, screenWidth } = usePaneLayout();
  const screenOpen = useContext(ScreenOpenContext);
  const hasFlights = useLogbook((logbook) => logbook.flights.length > 0);
  const search = useLogbookSearch();

  const header = (
    <Column style={styles.header}>
      <LogbookHeader />
      {/* On a phone these give way to a search, whose results would be under the keyboard. */}
      {!wide && !search.narrowed && (
        <>
          <LogbookHero />
          <FirstRunCard />
        </>
      )}
      {(hasFlights || search.narrowed) && (
        <SearchControls search={search} hasFilterButton={!wide || screenOpen} />
      )}
    </Column>
  );

  return (
    <View style={styles.screen}>
      <FlightList
        found={search.found}
        header={header}
        empty={<LogbookEmpty onClear={search.clear} />}
      />
      {wide && (
        <LogbookAside
          filter={search.filter}
          onChange={search.setFilter}
          width={screenWidth}
          hidden={screenOpen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  header: { paddingTop: space.xs, paddingBottom: space.sm },
});
