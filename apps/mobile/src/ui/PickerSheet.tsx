import { haptic } from '@/services/haptics';

import { CheckMark } from './CheckMark';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';

export type PickerOption<Value> = { value: Value; label: string; detail?: string; icon?: IconName };

type PickerSheetProps<Value> = Omit<SheetProps, 'children'> & {
  options: readonly PickerOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** One choice from a list. Choosing closes it. */
export function PickerSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheet
}: PickerSheetProps<Value>) {
  const choose = (chosen: Value) => {
    haptic('select');
    sheet.onClose();
    onChange(chosen);
  };
  return (
    <Sheet {...sheet}>
      {options.length > 0 && (
        <RowGroup>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.detail}
              icon={option.icon}
              chevron={false}
              trailing={<CheckMark shape="round" checked={option.value === value} />}
              onPress={() => choose(option.value)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
