import { REQUIREMENT_TEMPLATES, type TemplateId } from '@rotorbook/domain';

import { SwitchRow } from '@/ui/SwitchRow';

type CurrencyOfferProps = {
  templates: readonly TemplateId[];
  declined: readonly TemplateId[];
  onChange: (declined: TemplateId[]) => void;
};

/** A switch for each currency that an aircraft could have. All start on. */
export function CurrencyOffer({ templates, declined, onChange }: CurrencyOfferProps) {
  return templates.map((id) => (
    <SwitchRow
      key={id}
      title={REQUIREMENT_TEMPLATES[id].name}
      subtitle={REQUIREMENT_TEMPLATES[id].summary}
      value={!declined.includes(id)}
      onChange={(wanted) =>
        onChange(wanted ? declined.filter((each) => each !== id) : [...declined, id])
      }
    />
  ));
}
