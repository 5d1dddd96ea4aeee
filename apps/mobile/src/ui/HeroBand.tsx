import { useWindowDimensions, View } from 'react-native';

import { corners, space, themed } from '@/theme';

import type { Action } from './action';
import { Button } from './Button';

// With less room than this for each, the actions stack.
const LEAST_WIDTH = 125;

type HeroBandProps = { actions: readonly Action[] };

export function HeroBand({ actions }: HeroBandProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.band}>
      {actions.map((action) => (
        <View key={action.label} style={[styles.cell, { flexBasis: LEAST_WIDTH * fontScale }]}>
          <Button {...action} style={styles.action} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  band: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.actionFill },
  // Each draws a line after and under itself, and those at the hero's edge fall out of sight.
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    marginRight: -1,
    marginBottom: -1,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.onHeroWell,
  },
  action: {
    flexGrow: 1,
    paddingHorizontal: space.xs,
    backgroundColor: 'transparent',
    borderRadius: corners.hero,
    outlineColor: colors.onAction,
    outlineOffset: -4,
  },
}));
