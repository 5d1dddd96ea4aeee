import { COUNTED_FIGURES, formatCivil, formatCivilPlain, type CivilCell } from '@rotorbook/domain';
import { setStringAsync } from 'expo-clipboard';
import { useEffect } from 'react';
import { create } from 'zustand';

import { haptic } from '@/services/haptics';
import { useOpenFlights } from '@/shell/useOpenFlights';
import { useLogbook } from '@/store/logbookStore';
import { showToast } from '@/store/toastStore';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

/** `of` names its row, where it stands in a table. */
export type Figure = { cell: CivilCell; of?: string };

const useOpenFigure = create<{ figure?: Figure }>(() => ({}));

export const openFigure = (figure: Figure) => useOpenFigure.setState({ figure });
const close = () => useOpenFigure.setState({ figure: undefined });

export const figureTitle = ({ cell, of }: Figure) => (of ? `${cell.label}, ${of}` : cell.label);

export async function copyFigure(cell: CivilCell): Promise<void> {
  const text = formatCivilPlain(cell);
  const copied = await setStringAsync(text).catch(() => false);
  haptic(copied ? 'success' : 'error');
  showToast(copied ? `Copied ${text}` : `${text} could not be copied`, { failed: !copied });
}

/** What the figure that was tapped is made of, and the ways to copy it and to see its flights. */
export function FigureSheet() {
  const figure = useOpenFigure((state) => state.figure);
  const dutyRoles = useLogbook((logbook) => logbook.profile.dutyRoles);
  const openFlights = useOpenFlights();
  useEffect(() => close, []);
  if (!figure) return null;

  const { cell } = figure;
  const { value, unlogged, sortieAddition = 0, aircraftIds, from } = cell;
  const logged = value - unlogged - sortieAddition;
  const partRow = (title: string, part: number) => (
    <ListRow title={title} value={formatCivil({ figure: cell.figure, value: part })} />
  );
  const copy = () => copyFigure(cell).then(close);
  const showFlights = () => {
    close();
    openFlights(figureTitle(figure), {
      aircraftIds,
      from,
      civil: { figure: cell.figure, dutyRoles },
    });
  };

  return (
    <Sheet
      title={figureTitle(figure)}
      onClose={close}
      footer={
        <Row wrap>
          {logged > 0 && (
            <Button label="Show flights" variant="tinted" grow onPress={showFlights} />
          )}
          <Button label="Copy" icon="copy-outline" grow onPress={copy} />
        </Row>
      }
    >
      <Row align="baseline">
        <Text variant="figure" selectable>
          {formatCivil(cell)}
        </Text>
        {!COUNTED_FIGURES.has(cell.figure) && <Text tone="secondary">hours</Text>}
      </Row>
      {logged < value && (
        <RowGroup>
          {partRow('Logged flights', logged)}
          {unlogged > 0 && partRow('Brought forward beyond them', unlogged)}
          {sortieAddition > 0 && partRow('Sortie addition', sortieAddition)}
        </RowGroup>
      )}
      {cell.incomplete && (
        <Notice
          title="Incomplete"
          message="Your hours brought forward may hold more of this, but do not say how much. Nothing is estimated."
        />
      )}
    </Sheet>
  );
}
