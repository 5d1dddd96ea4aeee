import { aircraftKey, suggestModels } from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';

type ModelSuggestionsProps = { typed: string; onPick: (model: string) => void };

export function ModelSuggestions({ typed, onPick }: ModelSuggestionsProps) {
  const fleet = useLogbook((logbook) => logbook.aircraft);
  const models = suggestModels(fleet, typed);
  if (models.length === 0) return null;
  return (
    <ChipGroup label="Common models">
      {models.map((model) => (
        <Chip
          key={model}
          label={model}
          selected={aircraftKey(model) === aircraftKey(typed)}
          onPress={() => onPick(model)}
        />
      ))}
    </ChipGroup>
  );
}
