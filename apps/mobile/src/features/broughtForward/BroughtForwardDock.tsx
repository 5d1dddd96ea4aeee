import {
  formatHours,
  shortEntryWords,
  totalTenths,
  workOutDraftHours,
  type BroughtForwardDraft,
} from '@rotorbook/domain';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';

import { useCoverage } from './useCoverage';

type BroughtForwardDockProps = { busy: boolean; failure?: string; onSave: () => void };

export function BroughtForwardDock({ busy, failure, onSave }: BroughtForwardDockProps) {
  const { control } = useFormContext<BroughtForwardDraft>();
  const { errors } = useFormState({ control });
  const entered = workOutDraftHours(useWatch({ control, name: 'hours' })).tenths;
  const total = totalTenths(entered);
  const short = shortEntryWords(entered, useCoverage().covered);
  const invalid = Object.keys(errors).length > 0;
  return (
    <>
      {failure ? <Notice tone="red" message={failure} /> : null}
      {invalid && <FieldError message="Correct the marked fields above" />}
      {!invalid && total > 0 && short !== '' && (
        <Text variant="caption" tone="amber">
          {short}
        </Text>
      )}
      <Row gap="md">
        <Stat
          label={entered.sim > 0 && entered.sim < total ? 'With sim' : 'Total'}
          value={`${formatHours(total)} h`}
        />
        <Button label="Save totals" grow busy={busy} onPress={onSave} />
      </Row>
    </>
  );
}
