import type { ListedFlight } from '@rotorbook/domain';
import { router } from 'expo-router';
import { View } from 'react-native';

import type { Selection } from '@/features/bulkEdit';
import { deleteFlight } from '@/features/flight';
import { corners, space, themed } from '@/theme';
import { SwipeRow } from '@/ui/swipe/SwipeRow';
import type { SwipeAction } from '@/ui/swipe/swipeRow.types';

import { FlightCard } from './FlightCard';

type FlightRowProps = { flight: ListedFlight; open: boolean; query: string };

/** A flight in a list: press to edit, swipe to repeat or delete. */
export function FlightRow({ flight, open, query }: FlightRowProps) {
  const styles = useStyles();
  const edit = () => {
    if (!open) router.push({ pathname: '/flight/[id]', params: { id: flight.id } });
  };
  const repeat = () => router.push({ pathname: '/flight/new', params: { repeat: flight.id } });
  const actions: SwipeAction[] = [
    { label: 'Repeat', icon: 'repeat', onPress: repeat },
    {
      label: 'Delete',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => deleteFlight(flight.parts),
    },
  ];
  return (
    <View style={styles.row}>
      <SwipeRow itemId={flight.id} actions={actions}>
        <View style={styles.backing}>
          <FlightCard
            flight={flight}
            open={open}
            query={query}
            onPress={edit}
            accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
            }
          />
        </View>
      </SwipeRow>
    </View>
  );
}

type SelectableRowProps = { flight: ListedFlight; query: string; selection: Selection };

export function SelectableRow({ flight, query, selection }: SelectableRowProps) {
  const checked = selection.ids.has(flight.id);
  return (
    <View style={useStyles().row}>
      <FlightCard
        flight={flight}
        query={query}
        checked={checked}
        onPress={() => selection.choose([flight], !checked)}
      />
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  row: { paddingBottom: space.xs },
  // Keeps the actions from showing through a pressed card.
  backing: { backgroundColor: colors.page, borderRadius: corners.card },
}));
