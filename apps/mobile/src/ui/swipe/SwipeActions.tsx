import { View } from 'react-native';

import { corners, space, themed } from '@/theme';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { SwipeAction } from './swipeRow.types';

export const SWIPE_ACTION_WIDTH = 80;

type SwipeActionsProps = { actions: readonly SwipeAction[]; onChosen: () => void };

/** The buttons that a swipe uncovers. */
export function SwipeActions({ actions, onChosen }: SwipeActionsProps) {
  const styles = useStyles();
  const choose = (action: SwipeAction) => {
    onChosen();
    action.onPress();
  };
  return (
    <View style={styles.actions}>
      {actions.map((action) => (
        <Tappable
          key={action.label}
          onPress={() => choose(action)}
          style={[styles.action, action.destructive && styles.destructive]}
        >
          <Icon name={action.icon} tone="onAction" />
          <Text variant="badge" tone="onAction" maxFontSizeMultiplier={1.4}>
            {action.label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  actions: { flexDirection: 'row' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    width: SWIPE_ACTION_WIDTH - space.xs,
    marginLeft: space.xs,
    backgroundColor: colors.actionFill,
    borderRadius: corners.card,
  },
  destructive: { backgroundColor: colors.dangerFill },
}));
