import {
  currencyByAircraft,
  formatLastFlown,
  REQUIREMENT_KIND_LABELS,
  type Readiness,
} from '@rotorbook/domain';
import { StyleSheet, View } from 'react-native';

import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { space } from '@/theme';
import { Caption } from '@/ui/Caption';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionHeading } from '@/ui/SectionHeading';
import { SpaceBetween } from '@/ui/SpaceBetween';
import { Text } from '@/ui/Text';

import { chooseTemplate } from './readinessRoutes';
import { RequirementRow, SummaryRow } from './RequirementRow';

type CurrencySectionProps = { readiness: Readiness };

export function CurrencySection({ readiness }: CurrencySectionProps) {
  const logbook = useLogbook();
  const today = useToday();
  const groups = currencyByAircraft(readiness, logbook);
  const untracked = readiness.lines.filter(({ kind }) => kind === 'aircraft');

  return (
    <>
      <SectionHeading title={REQUIREMENT_KIND_LABELS.currency} style={styles.title} />
      {groups.map(({ aircraftIds, title, lastFlownOn, items }) => (
        <View key={aircraftIds.join()} role="group" aria-label={title}>
          <RowGroup>
            <SpaceBetween style={styles.aircraft}>
              <Text variant="heading" level={3}>
                {title}
              </Text>
              <Caption>
                {!readiness.loading &&
                  formatLastFlown(lastFlownOn, readiness.day === today ? today : undefined)}
              </Caption>
            </SpaceBetween>
            {items.map((item) => (
              <RequirementRow key={item.requirement.id} item={item} />
            ))}
          </RowGroup>
        </View>
      ))}
      {untracked.length > 0 && (
        <RowGroup>
          {untracked.map((line) => (
            <SummaryRow key={line.id} line={line} />
          ))}
        </RowGroup>
      )}
      {groups.length + untracked.length === 0 && (
        <RowGroup>
          <ListRow
            icon="add"
            title="Add currency"
            subtitle="Aircraft, NVG, hoist or your own"
            onPress={() => chooseTemplate('currency')}
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: -space.xxs },
  aircraft: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
