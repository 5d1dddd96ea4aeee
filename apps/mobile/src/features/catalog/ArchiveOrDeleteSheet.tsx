import {
  countOf,
  describeRequirement,
  type Requirement,
  requirementTitle,
} from '@rotorbook/domain';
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

type ArchiveOrDeleteSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  /** The requirements that depend on what is going. */
  requirements: readonly Requirement[];
  /** Is given the deletions of the requirements that are to go with it. */
  onConfirm: (going: Edit[]) => Promise<void>;
  onClose: () => void;
};

/** Confirms archiving or deleting an aircraft or a tag, and offers to remove its requirements with it. */
export function ArchiveOrDeleteSheet({
  title,
  message,
  confirmLabel,
  destructive,
  requirements,
  onConfirm,
  onClose,
}: ArchiveOrDeleteSheetProps) {
  const logbook = useLogbook();
  const { attempt, ...progress } = useAttempt();
  const [removesRequirements, setRemovesRequirements] = useState(true);

  // A unit's requirement is named too, but only the unit can remove it.
  const own = requirements.filter(({ issuedBy }) => !issuedBy);
  const going = removesRequirements
    ? own.map(({ id }): Edit => ({ kind: 'requirement', fields: { id }, deleted: true }))
    : [];
  const submit = () => attempt(() => onConfirm(going));
  const isOne = own.length === 1;
  const removable = own.length < requirements.length ? 'your own' : isOne ? 'it' : 'them';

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
      {requirements.length > 0 && (
        <Field
          label={`${countOf(requirements.length, 'requirement depends', 'requirements depend')} on it`}
        >
          <RowGroup>
            {own.length > 0 && (
              <SwitchRow
                title={`Remove ${removable} too`}
                subtitle={`If kept, ${isOne ? 'it' : 'they'} will turn red`}
                value={removesRequirements}
                onChange={setRemovesRequirements}
              />
            )}
            {requirements.map((requirement) => (
              <ListRow
                key={requirement.id}
                icon="shield-checkmark-outline"
                accent="grey"
                title={requirementTitle(requirement, logbook)}
                subtitle={describeRequirement(requirement, logbook)}
              />
            ))}
          </RowGroup>
        </Field>
      )}
    </Sheet>
  );
}
