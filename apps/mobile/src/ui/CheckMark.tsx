import { View } from 'react-native';

import { corners, themed } from '@/theme';

import { Icon } from './Icon';

type CheckMarkProps = { checked: boolean; shape?: 'square' | 'round' };

/** The picture of a checkbox or radio. The row around it has the role and takes the press. */
export function CheckMark({ checked, shape = 'square' }: CheckMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], checked && styles.checked]}>
      {checked && <Icon name="checkmark-sharp" size={16} tone="onAction" />}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  square: { borderRadius: 6 },
  round: { borderRadius: corners.pill },
  checked: { backgroundColor: colors.actionFill, borderColor: colors.actionFill },
}));
