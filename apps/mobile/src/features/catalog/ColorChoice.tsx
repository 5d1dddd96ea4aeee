import { StyleSheet } from 'react-native';

import { haptic } from '@/services/haptics';
import { corners, TAG_COLORS, type TagColor, tagSwatch, TOUCH_TARGET, useTheme } from '@/theme';
import { Field } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Tappable } from '@/ui/Tappable';

type ColorChoiceProps = { value: string | undefined; onChange: (color: TagColor) => void };

export function ColorChoice({ value, onChange }: ColorChoiceProps) {
  const { scheme } = useTheme();
  const choose = (color: TagColor) => {
    haptic('select');
    onChange(color);
  };
  return (
    <Field label="Color">
      <Row role="radiogroup" aria-label="Color" wrap>
        {TAG_COLORS.map((color) => {
          const { text, tint } = tagSwatch(color, scheme);
          return (
            <Tappable
              key={color}
              role="radio"
              aria-label={color}
              aria-checked={color === value}
              onPress={() => choose(color)}
              style={[styles.swatch, { backgroundColor: text }]}
            >
              {color === value && <Icon name="checkmark-sharp" color={tint} />}
            </Tappable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
  },
});
