import { aircraftKey, suggestModels } from '@rotorbook/domain';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Grid } from '@/components/ui/Grid';
import { useLogbook } from '@/store/logbookStore';

type ModelSuggestionsProps = { typed: string; onPick: (model: string) => void };

export function ModelSuggestions({ typed, onPick }: ModelSuggestionsProps) {
  const fleet = useLogbook((logbook) => logbook.aircraft);
  const models = suggestModels(fleet, typed);
  if (models.length === 0) return null;
  return (
    <Field label="Common models">
      <Grid columns={3} minCellWidth={88}>
        {models.map((model) => (
          <Chip
            key={model}
            label={model}
            selected={aircraftKey(model) === aircraftKey(typed)}
            onPress={() => onPick(model)}
          />
        ))}
      </Grid>
    </Field>
  );
}
