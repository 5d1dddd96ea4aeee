import { monthRange, rangeTitle, stepRange } from '@rotorbook/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '@/store/useToday';
import { corners, TOUCH_TARGET } from '@/theme';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Segments } from '@/ui/Segments';
import { SideBySide } from '@/ui/SideBySide';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { CustomRangeSheet } from './CustomRangeSheet';
import { RANGE_UNITS, type ReportView } from './useReportRange';

export function RangeControls({ unit, range, firstFlown, show, zoomTo }: ReportView) {
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const noun = unit === 'custom' ? 'range' : unit;
  return (
    <>
      <SideBySide>
        <Segments
          label="Sum up by"
          options={RANGE_UNITS}
          value={unit}
          onChange={(next) => (next === 'custom' ? setChoosing(true) : zoomTo(next))}
        />
        {range && (
          <Row gap="xxs">
            <IconButton
              icon="chevron-back"
              repeatable
              label={`Previous ${noun}`}
              disabled={range.start <= firstFlown}
              onPress={() => show(unit, stepRange(range, -1))}
            />
            <Tappable
              aria-label={`${rangeTitle(range)}, choose other dates`}
              onPress={() => setChoosing(true)}
              style={styles.title}
            >
              <Text
                variant={unit === 'month' || unit === 'year' ? 'heading' : 'body'}
                weight="bold"
                align="center"
                aria-live="polite"
              >
                {rangeTitle(range)}
              </Text>
            </Tappable>
            <IconButton
              icon="chevron-forward"
              repeatable
              label={`Next ${noun}`}
              disabled={range.end >= today}
              onPress={() => show(unit, stepRange(range, 1))}
            />
          </Row>
        )}
      </SideBySide>
      {choosing && (
        <CustomRangeSheet
          range={range ?? monthRange(today)}
          onChoose={(chosen) => show('custom', chosen)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: corners.control,
  },
});
