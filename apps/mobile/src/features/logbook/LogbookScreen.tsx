import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnknownAircraftCard } from '@/features/catalog';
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
  const isBlank = useLogbook(
    ({ complete, flights, requirements }) => complete && flights.length + requirements.length === 0,
  );
  const search = useLogbookSearch();

  // On a phone the cards give way to a search, whose results would be under the keyboard, and
  // follow an empty logbook's Add and Import, which would be under the tab bar.
  const hasCards = !wide && !search.narrowed;
  const hasHero = wide ? !screenOpen : hasCards && !isBlank;
  const questions = hasCards && (
    <>
      <UnknownAircraftCard />
      <FirstRunCard />
    </>
  );

  const header = (
    <Column style={styles.header}>
      <LogbookHeader tally={search.found.wholeTally} offersLog={!hasHero} />
      {!wide && hasHero && <LogbookHero />}
      {hasFlights && questions}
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
        empty={
          <Column>
            <LogbookEmpty onClear={search.clear} />
            {!hasFlights && questions}
          </Column>
        }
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
