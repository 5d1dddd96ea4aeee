import { countOf, joinWords, type ImportPreview } from '@rotorbook/domain';

import { SwitchRow } from '@/ui/SwitchRow';

import { HOIST_TAG, type RowChoices } from './useRowChoices';

export type Restored = NonNullable<ImportPreview['restore']>['adds'];

type ExtraRowsProps = { preview: ImportPreview; choices: RowChoices };

/** `2 aircraft, 6 requirements and your profile`. */
export function describeRestored(adds: Restored = {}): string {
  const parts = [
    adds.aircraft && countOf(adds.aircraft, 'aircraft', 'aircraft'),
    adds.tag && countOf(adds.tag, 'tag'),
    adds.requirement && countOf(adds.requirement, 'requirement'),
    adds.brought_forward && `${countOf(adds.brought_forward, 'total')} brought forward`,
    adds.profile && 'your profile',
  ];
  return joinWords(parts.flatMap((part) => part || []));
}

/** What an import can add beside its rows. */
export function ExtraRows({ preview, choices }: ExtraRowsProps) {
  const hoists = preview.rows.filter((row) => row.hoist).length;
  const restored = describeRestored(preview.restore?.adds);
  return (
    <>
      {restored ? (
        <SwitchRow
          title="Restore the rest too"
          subtitle={`Adds ${restored}`}
          value={Boolean(choices.chosen.restore)}
          onChange={choices.setRestoring}
        />
      ) : null}
      {hoists > 0 && (
        <SwitchRow
          title={`Add the ${HOIST_TAG} tag`}
          subtitle={`${countOf(hoists, 'flight')} with hoist cycles`}
          value={choices.tagHoist}
          onChange={choices.setTagHoist}
        />
      )}
    </>
  );
}
