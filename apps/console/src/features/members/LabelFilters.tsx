import { distinctLabels, LABEL_KIND_NAMES, LABEL_KINDS, type MemberLabel } from '@rotorbook/domain';

import { ChipSelect } from '@/ui/ChipSelect';

type Props = {
  people: readonly { labels: MemberLabel[] }[];
  /** As in `company:A Co,fac:FAC 1`. */
  value: string;
  onChange: (value: string) => void;
};

/** A filter for each kind of label that any of these people holds. */
export function LabelFilters({ people, value, onChange }: Props) {
  const held = distinctLabels(people.flatMap(({ labels }) => labels));
  const chosen = value.split(',');
  return LABEL_KINDS.map((kind) => {
    const prefix = `${kind}:`;
    const current = chosen.find((each) => each.startsWith(prefix)) ?? '';
    const values = held.flatMap((label) =>
      label.kind === kind ? prefix + label.name.replaceAll(',', '') : [],
    );
    const choices = [...new Set(['', ...values, current])].map((each) => ({
      value: each,
      label: each.slice(prefix.length) || LABEL_KIND_NAMES[kind],
    }));
    const choose = (next: string) =>
      onChange([...chosen.filter((each) => each !== current), next].filter(Boolean).join());
    return (
      choices.length > 1 && (
        <ChipSelect
          key={kind}
          label={LABEL_KIND_NAMES[kind]}
          value={current}
          choices={choices}
          onChange={choose}
        />
      )
    );
  });
}
