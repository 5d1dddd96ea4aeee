import { countOf, describeRule, type Requirement, ruleTitle } from '@rotorbook/domain';
import { useState } from 'react';

import type { Edit } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { Field } from '@/ui/Field';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';

type RetireSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  /** The requirements that depend on what is going. */
  rules: readonly Requirement[];
  /** Is given the rules that are to go with it, as they stand. */
  onConfirm: (going: Edit[]) => Promise<void>;
  onClose: () => void;
};

/** Confirms archiving or deleting an aircraft or a tag, and offers to remove its rules with it. */
export function RetireSheet({
  title,
  message,
  confirmLabel,
  destructive,
  rules,
  onConfirm,
  onClose,
}: RetireSheetProps) {
  const logbook = useLogbook();
  const { attempt, ...progress } = useAttempt();
  const [removesRules, setRemovesRules] = useState(true);

  const going = removesRules ? rules.map((fields): Edit => ({ kind: 'requirement', fields })) : [];
  const submit = () => attempt(() => onConfirm(going));
  const isOne = rules.length === 1;

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <SubmitButton
          label={confirmLabel}
          destructive={destructive}
          onPress={submit}
          {...progress}
        />
      }
    >
      <Text tone="secondary">{message}</Text>
      {rules.length > 0 && (
        <Field
          label={`${countOf(rules.length, 'requirement depends', 'requirements depend')} on it`}
        >
          <RowGroup>
            <SwitchRow
              title={`Remove ${isOne ? 'it' : 'them'} too`}
              subtitle={`If kept, ${isOne ? 'it' : 'they'} will turn red`}
              value={removesRules}
              onChange={setRemovesRules}
            />
            {rules.map((rule) => (
              <ListRow
                key={rule.id}
                icon="shield-checkmark-outline"
                accent="grey"
                title={ruleTitle(rule, logbook)}
                subtitle={describeRule(rule, logbook)}
              />
            ))}
          </RowGroup>
        </Field>
      )}
    </Sheet>
  );
}
