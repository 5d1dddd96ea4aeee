import { flightParticulars, formatDay, formatHours } from '@rotorbook/domain';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme';
import { Card } from '@/ui/Card';
import type { PillProps } from '@/ui/Pill';

import { ErrorCard } from '../corrections/ErrorCard';
import { ROW_STATUS_LABELS } from '../importWords';
import { RowCheckbox } from './RowCheckbox';
import { RowRemarks } from './RowRemarks';
import type { ChosenRow, RowChoices } from './useRowChoices';

type PreviewRowProps = Pick<RowChoices, 'tick' | 'setAtNight'> & {
  row: ChosenRow;
  place: string;
  onCorrect: () => void;
};

function useVerdict({ status, likelyTwin, broughtForward }: ChosenRow): PillProps {
  const { accents } = useTheme();
  const label = ROW_STATUS_LABELS[status];
  if (broughtForward) return { label: 'Earlier time', icon: 'time-outline' };
  if (likelyTwin) return { label: 'Likely duplicate', icon: 'copy-outline', swatch: accents.amber };
  if (status === 'new') return { label, icon: 'add-circle', swatch: accents.action };
  return { label, icon: 'copy-outline' };
}

export function PreviewRow({ row, place, tick, setAtNight, onCorrect }: PreviewRowProps) {
  const { flight, broughtForward, ticked } = row;
  const choice = { verdict: useVerdict(row), ticked, onToggle: () => tick([row], !ticked) };
  if (!flight && !broughtForward)
    return <ErrorCard row={row} place={place} onCorrect={onCorrect} />;

  return (
    <Card style={styles.card}>
      {flight && (
        <RowCheckbox
          {...choice}
          title={formatDay(flight.date)}
          details={flightParticulars(flight)}
          tenths={flight.tenths}
          tags={flight.tags}
          note={[flight.route, flight.notes].filter(Boolean).join(' · ')}
        />
      )}
      {broughtForward && (
        <RowCheckbox
          {...choice}
          title="Bring forward"
          details={[
            `${broughtForward.aircraft} up to ${formatDay(broughtForward.asOf)}`,
            ...broughtForward.duties.map(
              (duty) => `${duty.dutyPosition}\u00a0${formatHours(duty.tenths)}`,
            ),
          ]}
          tenths={broughtForward.tenths}
        />
      )}
      <RowRemarks
        row={row}
        place={place}
        onAtNight={(atNight) => setAtNight(row, atNight)}
        onCorrect={onCorrect}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, gap: 0 } });
