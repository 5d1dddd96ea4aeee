import {
  assessInLogbook,
  countOf,
  formatProgress,
  requirementDraftSchema,
  type RequirementFields,
} from '@rotorbook/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Caption } from '@/ui/Caption';
import { Row } from '@/ui/Row';
import { StatusBadge } from '@/ui/StatusBadge';
import { Text } from '@/ui/Text';

import type { RequirementControl } from './requirementForm.types';

type RequirementPreviewProps = {
  control: RequirementControl;
  /** Turns the form's fields into the requirement that Save would store. */
  toRequirement: (fields: RequirementFields) => RequirementFields;
};

/** The status that the requirement would have if it were saved as it stands. */
export function RequirementPreview({ control, toRequirement }: RequirementPreviewProps) {
  const logbook = useLogbook();
  const today = useToday();
  const draft = useWatch({ control });
  const mistakes = Object.keys(useFormState({ control }).errors).length;
  // The name has no bearing on status, so a missing one does not hold the preview back.
  const fields = requirementDraftSchema([]).safeParse({ ...draft, name: 'Preview' }).data;
  const item = fields && assessInLogbook(toRequirement(fields), logbook, today);
  const detail = item?.period && !item.missedPeriod ? formatProgress(item.period) : item?.advice;

  return (
    <Row role="status" aria-label="Status today" aria-live="polite" wrap style={styles.preview}>
      {mistakes > 0 ? (
        <Text variant="caption" weight="semibold" tone="red">
          {countOf(mistakes, 'field')} to correct
        </Text>
      ) : (
        <>
          {item && <StatusBadge status={item.status} label={item.badge} />}
          <Caption>{detail ?? 'Its status shows here as you fill it in'}</Caption>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 24 },
});
