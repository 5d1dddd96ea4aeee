import { StyleSheet, Switch, View } from 'react-native';

import { haptic } from '@/services/haptics';
import { useTheme } from '@/theme';

import { inertProps } from './inertProps';
import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, which makes it an easy target. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const { colors } = useTheme();
  // The web's switch has a colour of its own for the thumb while it is on.
  const thumb = { thumbColor: colors.onAction, activeThumbColor: colors.onAction };
  const toggle = () => {
    haptic('select');
    onChange(!value);
  };
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      chevron={false}
      onPress={toggle}
      trailing={
        <View {...inertProps(true)} style={styles.picture}>
          <Switch
            {...thumb}
            value={value}
            trackColor={{ false: colors.outline, true: colors.actionFill }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
