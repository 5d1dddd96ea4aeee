import {
  assessInLogbook,
  countOf,
  formatProgress,
  joinWords,
  requirementDraftSchema,
  type RequirementFields,
} from '@rotorbook/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Caption } from '@/ui/Caption';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { StatusBadge } from '@/ui/StatusBadge';
import { Text } from '@/ui/Text';
import { LIVE_REGION } from '@/ui/useAnnouncement';

import type { RequirementControl } from './requirementForm.types';

type RequirementPreviewProps = {
  control: RequirementControl;
  /** Turns the form's fields into the requirement that Save would store. */
  toRequirement: (fields: RequirementFields) => RequirementFields;
};

/** What Save would store, or undefined while a field is wrong. */
function useAsSaved({ control, toRequirement }: RequirementPreviewProps) {
  const draft = useWatch({ control });
  // The name has no bearing on status, so a missing one does not hold the preview back.
  const fields = requirementDraftSchema([]).safeParse({ ...draft, name: 'Preview' }).data;
  return fields && toRequirement(fields);
}

/** Says what an edit does to adjustments, the starting point and earlier periods. */
export function RevisionNotice({
  saved,
  ...form
}: RequirementPreviewProps & { saved: RequirementFields }) {
  const revised = useAsSaved(form) ?? saved;
  const lost = [
    ...(revised.adjustments.length < saved.adjustments.length ? ['adjustments'] : []),
    ...(saved.startingPoint && !revised.startingPoint ? ['starting point'] : []),
  ];
  if (lost.length > 0) {
    return <Notice message={`It will count other flying, so it loses its ${joinWords(lost)}.`} />;
  }
  const effects = [
    revised.adjustments.length > saved.adjustments.length &&
      'The new figure holds from this period on. Closed periods keep theirs.',
    saved.adjustments.some((each, at) => each.minTenths !== revised.adjustments[at]?.minTenths) &&
      'Its proration is worked out again from the new figure.',
  ].filter(Boolean);
  return effects.length > 0 && <Notice message={effects.join(' ')} />;
}

/** The status that the requirement would have if it were saved as it stands. */
export function RequirementPreview({ control, toRequirement }: RequirementPreviewProps) {
  const logbook = useLogbook();
  const today = useToday();
  const mistakes = Object.keys(useFormState({ control }).errors).length;
  const requirement = useAsSaved({ control, toRequirement });
  const item = requirement && assessInLogbook(requirement, logbook, today);
  const detail = item?.period && !item.missedPeriod ? formatProgress(item.period) : item?.advice;

  return (
    <Row role="status" aria-label="Status today" {...LIVE_REGION} wrap style={styles.preview}>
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
