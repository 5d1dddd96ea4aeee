import { View } from 'react-native';

import { themed, TOUCH_TARGET } from '@/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';

const STEPS_WHEN_HELD = 10;

type StepButtonProps = { icon: 'add' | 'remove'; label: string; onStep: (steps: number) => void };

/** One end of a stepper. Tab skips it, since the arrow keys step the number itself. */
export function StepButton({ icon, label, onStep }: StepButtonProps) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      tabIndex={-1}
      repeatable
      onPress={() => onStep(1)}
      onLongPress={() => onStep(STEPS_WHEN_HELD)}
      style={styles.target}
    >
      <View style={styles.face}>
        <Icon name={icon} size={18} />
      </View>
    </Tappable>
  );
}

const useStyles = themed(({ colors }) => ({
  target: { width: TOUCH_TARGET, padding: 3, borderRadius: 11 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderRadius: 9,
  },
}));
