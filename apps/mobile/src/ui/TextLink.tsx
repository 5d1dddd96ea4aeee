import { StyleSheet } from 'react-native';

import { corners, space, TOUCH_TARGET, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

type TextLinkProps = Omit<TappableProps, 'children'> & {
  label: string;
  icon?: IconName;
  tone?: Tone;
};

export function TextLink({ label, icon, tone = 'action', style, ...rest }: TextLinkProps) {
  const shownTone = rest.disabled ? 'secondary' : tone;
  return (
    <Tappable {...rest} style={[styles.link, style]}>
      {icon && <Icon name={icon} size={16} tone={shownTone} />}
      <Text variant="caption" weight="semibold" tone={shownTone}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // A full touch target that takes up only a line of text in the layout.
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xxs,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    marginVertical: -10,
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: corners.control,
    outlineOffset: -2,
  },
});
