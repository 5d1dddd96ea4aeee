import {
  assessInLogbook,
  formatProgress,
  ruleDraftSchema,
  type RequirementFields,
} from '@rotorbook/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useLogbook } from '@/store/logbookStore';
import { space } from '@/theme';

import type { RuleControl } from './ruleForm.types';

type RulePreviewProps = {
  control: RuleControl;
  /** Turns the form's fields into the rule that Save would store. */
  toRule: (fields: RequirementFields) => RequirementFields;
};

/** The status that the rule would have if it were saved as it stands. */
export function RulePreview({ control, toRule }: RulePreviewProps) {
  const logbook = useLogbook();
  const today = useToday();
  const draft = useWatch({ control });
  // The name has no bearing on status, so a missing one does not hold the preview back.
  const fields = ruleDraftSchema([]).safeParse({ ...draft, name: 'Preview' }).data;
  const item = fields && assessInLogbook(toRule(fields), logbook, today);

  return (
    <Row role="status" aria-label="Status today" aria-live="polite" wrap style={styles.preview}>
      {item && <StatusBadge status={item.status} label={item.badge} />}
      <Text variant="caption" tone="secondary">
        {item?.period && !item.missedPeriod
          ? formatProgress(item.period)
          : (item?.advice ?? 'Its status shows here as you fill it in')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 24, rowGap: space.xxs },
});
