import {
  CIVIL_TEMPLATE_CAUTION,
  CIVIL_TEMPLATES,
  REQUIREMENT_KINDS,
  REQUIREMENT_KIND_LABELS,
  REQUIREMENT_TEMPLATES,
  TASK_LIST_TITLE,
  TEMPLATE_CAUTION,
  templatesOf,
  type RequirementKind,
  type TemplateId,
} from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { newRequirement } from '@/features/readiness';
import { StackScreen } from '@/shell/StackScreen';
import { useLogbook } from '@/store/logbookStore';
import { Button } from '@/ui/Button';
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
  civil_landings: 'airplane-outline',
  civil_night_landings: 'moon-outline',
  civil_approaches: 'speedometer-outline',
  civil_holds: 'repeat',
  civil_nvg_operations: 'glasses-outline',
  flight_review: 'clipboard-outline',
  civil_medical: 'medkit-outline',
};

const CUSTOM: Record<RequirementKind, { title: string; subtitle: string }> = {
  currency: { title: 'Custom currency', subtitle: 'Any flying within a window' },
  semiannual_min: { title: 'Custom minimum', subtitle: 'Hours or a count, by seat or duty too' },
  readiness_item: { title: 'Custom item', subtitle: 'Anything with a due date' },
};

type TemplatePickerProps = { only?: string };

export function TemplatePicker({ only }: TemplatePickerProps) {
  const asked = REQUIREMENT_KINDS.find((kind) => kind === only);
  const hasCivilAircraft = useLogbook(({ aircraft }) =>
    aircraft.some(({ civil, archived }) => civil && !archived),
  );
  const [asksForCivil, setAsksForCivil] = useState(false);
  const civil = (
    <RowGroup title="Civil recency" footnote={CIVIL_TEMPLATE_CAUTION}>
      <TemplateRows templates={CIVIL_TEMPLATES} />
    </RowGroup>
  );
  if (only === 'civil') return <StackScreen title="Add requirement">{civil}</StackScreen>;

  return (
    <StackScreen title="Add requirement">
      <Notice message={TEMPLATE_CAUTION} />
      {!asked && (
        <RowGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title="Set up by stage of training"
            subtitle="Student, in progression or fully trained"
            onPress={() => router.replace('/first-requirements')}
          />
        </RowGroup>
      )}
      {!asked && (
        <RowGroup title={TASK_LIST_TITLE}>
          <ListRow
            icon="clipboard-outline"
            title="Paste a task list"
            subtitle="Many tasks at once, from a spreadsheet"
            onPress={() => router.push('/requirement/new/task-list')}
          />
          <ListRow
            icon="checkbox-outline"
            title="One task"
            subtitle="So many times by day, at night or under goggles"
            onPress={() => router.push('/requirement/new/task')}
          />
        </RowGroup>
      )}
      {(asked ? [asked] : REQUIREMENT_KINDS).map((kind) => (
        <RowGroup key={kind} title={REQUIREMENT_KIND_LABELS[kind]}>
          <TemplateRows templates={templatesOf(kind)} />
          <ListRow
            icon="create-outline"
            accent="grey"
            {...CUSTOM[kind]}
            onPress={() => newRequirement(kind)}
          />
        </RowGroup>
      ))}
      {!asked &&
        (hasCivilAircraft || asksForCivil ? (
          civil
        ) : (
          <Button
            label="Show civil recency"
            variant="quiet"
            onPress={() => setAsksForCivil(true)}
          />
        ))}
    </StackScreen>
  );
}

function TemplateRows({ templates }: { templates: readonly TemplateId[] }) {
  const requirements = useLogbook((logbook) => logbook.requirements);
  return templates.map((template) => {
    const { kind, name, summary } = REQUIREMENT_TEMPLATES[template];
    // Currency is added once for each aircraft, so having one says little.
    const isAdded =
      kind !== 'currency' && requirements.some((held) => held.kind === kind && held.name === name);
    return (
      <ListRow
        key={template}
        icon={ICONS[template]}
        title={name}
        subtitle={summary}
        value={isAdded ? 'Added' : undefined}
        onPress={() => newRequirement(template)}
      />
    );
  });
}
