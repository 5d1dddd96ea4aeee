import { haptic } from '@/services/haptics';

import { ChipFace, type ChipFaceProps } from './ChipFace';
import { useChipStyles } from './chipStyles';
import { Tappable, type TappableProps } from './Tappable';

type ChipProps = Omit<TappableProps, 'children' | 'style'> &
  ChipFaceProps & {
    onPress: () => void;
    /** One of several that can be on at once. */
    multiple?: boolean;
  };

/** A radio when given `selected`, a checkbox with `multiple` too, and otherwise a button. */
export function Chip({ label, selected, icon, dotColor, multiple, onPress, ...rest }: ChipProps) {
  const styles = useChipStyles();
  const choiceRole = multiple ? 'checkbox' : 'radio';
  const press = () => {
    haptic('select');
    onPress();
  };
  return (
    <Tappable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      {...rest}
      onPress={press}
      style={[styles.pill, selected && styles.selected]}
    >
      <ChipFace label={label} selected={selected} icon={icon} dotColor={dotColor} />
    </Tappable>
  );
}
