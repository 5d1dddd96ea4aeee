import { DUTY_POSITIONS } from '@rotorbook/domain';

import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';

type DutyCardProps = { value: string; onChange: (duty: string) => void };

export function DutyCard({ value, onChange }: DutyCardProps) {
  return (
    <Card>
      <ChipGroup label="Your duty position, where the file has none">
        {DUTY_POSITIONS.map((duty) => (
          <Chip
            key={duty}
            label={duty}
            selected={value === duty}
            onPress={() => onChange(value === duty ? '' : duty)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
