import { countFilterChoices } from '@rotorbook/domain';
import { ScrollView, StyleSheet } from 'react-native';

import { UnknownAircraftCard } from '@/features/catalog';
import { FirstRunCard } from '@/features/onboarding';
import { LogbookHero } from '@/features/readiness';
import { UnitNotices } from '@/features/units';
import { useLogbook } from '@/store/logbookStore';
import { PAGE_INSET, space } from '@/theme';
import { AfterFirstPaint } from '@/ui/AfterFirstPaint';
import { Card } from '@/ui/Card';
import { PaneWidthContext } from '@/ui/usePane';

import type { FilterProps } from './search/filter.types';
import { FilterForm } from './search/FilterForm';

type LogbookAsideProps = FilterProps & { width: number; hidden: boolean };

/** The hero and the filters beside a wide Logbook, in the place where a flight will open. */
export function LogbookAside({ filter, onChange, width, hidden }: LogbookAsideProps) {
  const canFilter = useLogbook((logbook) => logbook.complete && logbook.flights.length > 0);
  const reset = { label: 'Reset', onPress: () => onChange({}) };
  return (
    <ScrollView
      style={[styles.aside, { width }, hidden && styles.hidden]}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <PaneWidthContext value={width}>
        <LogbookHero />
        <AfterFirstPaint>
          <UnknownAircraftCard />
          <UnitNotices />
          <FirstRunCard />
          {canFilter && (
            <Card title="Filters" action={countFilterChoices(filter) > 0 ? reset : undefined}>
              <FilterForm filter={filter} onChange={onChange} />
            </Card>
          )}
        </AfterFirstPaint>
      </PaneWidthContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  aside: { flexGrow: 0, flexShrink: 0 },
  hidden: { display: 'none' },
  content: { gap: space.sm, padding: PAGE_INSET, paddingTop: space.xs, paddingLeft: space.xs },
});
