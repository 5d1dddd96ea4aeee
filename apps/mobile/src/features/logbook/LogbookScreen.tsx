import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SelectionBar, useSelection } from '@/features/bulkEdit';
import { UnknownAircraftCard } from '@/features/catalog';
import { FirstRunCard } from '@/features/onboarding';
import { LogbookHero } from '@/features/readiness';
import { UnitNotices } from '@/features/units';
import { ScreenOpenContext, usePaneLayout } from '@/shell/usePaneLayout';
import { useLogbook } from '@/store/logbookStore';
import { PAGE_INSET, space, themed } from '@/theme';
import { AfterFirstPaint } from '@/ui/AfterFirstPaint';
import { Column } from '@/ui/Column';

import { FlightList } from './FlightList';
import { LogbookAside } from './LogbookAside';
import { LogbookEmpty } from './LogbookEmpty';
import { LogbookHeader } from './LogbookHeader';
import { SearchControls } from './search/SearchControls';
import { useLogbookSearch } from './search/useLogbookSearch';

export function LogbookScreen() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { wide, screenWidth } = usePaneLayout();
  const screenOpen = useContext(ScreenOpenContext);
  const hasFlights = useLogbook((logbook) => logbook.flights.length > 0);
  const isBlank = useLogbook(
    ({ complete, flights, requirements }) => complete && flights.length + requirements.length === 0,
  );
  const search = useLogbookSearch();
  const { selection, begin } = useSelection(search.found.entries);
  const canSelect = !selection && hasFlights && search.found.wholeTally !== null;

  // On a phone the cards give way to a search, whose results would be under the keyboard, and
  // follow an empty logbook's Add and Import, which would be under the tab bar.
  const hasCards = !wide && !search.narrowed && !selection;
  const hasHero = wide ? !screenOpen : hasCards && !isBlank;
  const questions = hasCards && (
    <>
      <UnknownAircraftCard />
      <AfterFirstPaint>
        <UnitNotices />
      </AfterFirstPaint>
      <FirstRunCard />
    </>
  );

  const header = (
    <Column style={styles.header}>
      <LogbookHeader
        tally={search.found.wholeTally}
        offersLog={!hasHero}
        onSelect={canSelect ? begin : undefined}
      />
      {!wide && hasHero && <LogbookHero />}
      {hasFlights && questions}
      {(hasFlights || search.narrowed) && (
        <SearchControls search={search} hasFilterButton={!wide || screenOpen} />
      )}
    </Column>
  );

  return (
    <View style={styles.screen}>
      <Column grow gap="none">
        <FlightList
          found={search.found}
          selection={selection}
          header={header}
          empty={
            <Column>
              <LogbookEmpty onClear={search.clear} />
              {!hasFlights && questions}
            </Column>
          }
        />
        {selection && (
          <View style={[styles.selection, wide && { paddingBottom: space.xs + bottom }]}>
            <SelectionBar {...selection} />
          </View>
        )}
      </Column>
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

const useStyles = themed(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row' },
  header: { paddingTop: space.xs, paddingBottom: space.sm },
  selection: {
    paddingHorizontal: PAGE_INSET,
    paddingVertical: space.xs,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
