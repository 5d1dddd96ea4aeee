import {
  REQUIREMENT_KINDS,
  REQUIREMENT_KIND_LABELS,
  REQUIREMENT_TEMPLATES,
  TEMPLATE_CAUTION,
  templatesOf,
  type RequirementKind,
  type TemplateId,
} from '@rotorbook/domain';

import { newRequirement } from '@/features/readiness';
import { StackScreen } from '@/shell/StackScreen';
import { useLogbook } from '@/store/logbookStore';
import type { IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';

const ICONS: Record<TemplateId, IconName> = {
  aircraft_currency: 'navigate-outline',
  nvg_currency: 'glasses-outline',
  nvs_currency: 'scan-outline',
  task_currency: 'pricetag-outline',
  aircraft_hours: 'time-outline',
  nvg_hours: 'glasses-outline',
  hood_hours: 'speedometer-outline',
  unaided_night_hours: 'moon-outline',
  simulator_hours: 'desktop-outline',
  flight_physical: 'medkit-outline',
  standardization_evaluation: 'clipboard-outline',
  instrument_evaluation: 'speedometer-outline',
  nvg_evaluation: 'glasses-outline',
  operators_manual_exam: 'book-outline',
};

const CUSTOM: Record<RequirementKind, { title: string; subtitle: string }> = {
  currency: { title: 'Custom currency', subtitle: 'Any flying within a window' },
  semiannual_min: { title: 'Custom minimum', subtitle: 'Any hours in a period or a year' },
  readiness_item: { title: 'Custom item', subtitle: 'Anything with a due date' },
};

type TemplatePickerProps = { only?: string };

export function TemplatePicker({ only }: TemplatePickerProps) {
  const asked = REQUIREMENT_KINDS.find((kind) => kind === only);
  const requirements = useLogbook((logbook) => logbook.requirements);
  // Currency is added once for each aircraft, so having one says little.
  const isAdded = ({ kind, name }: { kind: RequirementKind; name: string }) =>
    kind !== 'currency' &&
    requirements.some((requirement) => requirement.kind === kind && requirement.name === name);

  return (
    <StackScreen title="Add requirement">
      <Notice message={TEMPLATE_CAUTION} />
      {(asked ? [asked] : REQUIREMENT_KINDS).map((kind) => (
        <RowGroup key={kind} title={REQUIREMENT_KIND_LABELS[kind]}>
          {templatesOf(kind).map((template) => (
            <ListRow
              key={template}
              icon={ICONS[template]}
              title={REQUIREMENT_TEMPLATES[template].name}
              subtitle={REQUIREMENT_TEMPLATES[template].summary}
              value={isAdded(REQUIREMENT_TEMPLATES[template]) ? 'Added' : undefined}
              onPress={() => newRequirement(template)}
            />
          ))}
          <ListRow
            icon="create-outline"
            accent="grey"
            {...CUSTOM[kind]}
            onPress={() => newRequirement(kind)}
          />
        </RowGroup>
      ))}
    </StackScreen>
  );
}
