import { View } from 'react-native';

import { corners, space, themed } from '@/theme';

import type { Action } from './action';
import { Button } from './Button';

type HeroBandProps = { actions: readonly Action[] };

export function HeroBand({ actions }: HeroBandProps) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          {...action}
          style={[
            styles.action,
            index === 0 ? styles.first : styles.later,
            index === actions.length - 1 && styles.last,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  band: { flexDirection: 'row', backgroundColor: colors.actionFill },
  action: {
    flex: 1,
    paddingHorizontal: space.xs,
    borderRadius: 0,
    outlineColor: colors.onAction,
    outlineOffset: -4,
  },
  first: { borderBottomLeftRadius: corners.hero },
  later: { borderLeftWidth: 1, borderColor: colors.onHeroWell },
  last: { borderBottomRightRadius: corners.hero },
}));
