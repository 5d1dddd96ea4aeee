import { type CurrencyOffer, TEMPLATE_CAUTION } from '@rotorbook/domain';

import type { Edit } from '@/store/logbookActions';
import { RowGroup } from '@/ui/RowGroup';
import { SwitchRow } from '@/ui/SwitchRow';

/** The switches that the pilot has moved, by template. The others stay as proposed. */
export type CurrencyChoices = Record<string, boolean>;

const isWanted = (offer: CurrencyOffer, choices: CurrencyChoices) =>
  choices[offer.template] ?? offer.proposed;

export function currencyEdits(offers: readonly CurrencyOffer[], choices: CurrencyChoices): Edit[] {
  return offers
    .filter((offer) => isWanted(offer, choices))
    .map((offer) => ({ kind: 'requirement', fields: offer.requirement }));
}

type CurrencySwitchesProps = {
  offers: readonly CurrencyOffer[];
  choices: CurrencyChoices;
  onChange: (choices: CurrencyChoices) => void;
};

export function CurrencySwitches({ offers, choices, onChange }: CurrencySwitchesProps) {
  if (offers.length === 0) return null;
  const isArmy = offers.some(({ requirement }) => !requirement.countsCivil);
  return (
    <RowGroup footnote={isArmy ? TEMPLATE_CAUTION : undefined}>
      {offers.map((offer) => (
        <SwitchRow
          key={offer.template}
          title={offer.requirement.name}
          subtitle={offer.summary}
          value={isWanted(offer, choices)}
          onChange={(wanted) => onChange({ ...choices, [offer.template]: wanted })}
        />
      ))}
    </RowGroup>
  );
}
