import { countOf, formatHours, PASS_REASONS, type ImportPreview } from '@rotorbook/domain';

import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { Divider } from '@/ui/Divider';
import { FoldAway } from '@/ui/FoldAway';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { nameSome, placeAmong } from '../importWords';

type BalanceCardProps = { preview: ImportPreview };
type LineProps = { label: string; note?: string; tenths?: number; bold?: boolean };

const PARTS = [
  ['new', 'New'],
  ['duplicate', 'Duplicate'],
  ['catchUp', 'Earlier time'],
  ['unreadable', 'Unreadable'],
  ['passedOver', 'Passed over'],
] as const;

function Line({ label, note, tenths, bold }: LineProps) {
  return (
    <Row gap="sm" align="flex-start">
      <Column gap="none" grow>
        <Text weight={bold ? 'bold' : 'regular'}>{label}</Text>
        <Caption>{note}</Caption>
      </Column>
      {tenths === undefined ? null : (
        <Text weight={bold ? 'bold' : 'semibold'} tabular>
          {formatHours(tenths)}
        </Text>
      )}
    </Row>
  );
}

function totalsVerdict({ sources }: ImportPreview): string | undefined {
  const checked = sources.flatMap(({ totals }) => totals ?? []);
  if (checked.length === 0) return undefined;
  const agree = checked.every(({ disagreeing }) => disagreeing.length === 0);
  return `The file’s own totals ${agree ? 'agree' : 'do not agree'}`;
}

/** The files' hours against what became of them, and every line that was passed over. */
export function BalanceCard({ preview }: BalanceCardProps) {
  const { balance, passedOver, sources } = preview;
  const files = sources.length > 1 ? 'files' : 'file';
  const verdict = totalsVerdict(preview);
  const passedLines = passedOver.flatMap(({ reason, lines }) => (reason === 'header' ? [] : lines));
  const summary = [
    ...PARTS.map(
      ([part, label]) => balance[part] && `${formatHours(balance[part])} ${label.toLowerCase()}`,
    ),
    !balance.passedOver &&
      passedLines.length &&
      `${countOf(passedLines.length, 'line')} passed over`,
    verdict,
  ];

  return (
    <FoldAway
      title={`${formatHours(balance.file)} h in the ${files}`}
      summary={summary.filter(Boolean).join(' · ')}
    >
      <Column gap="xxs">
        {PARTS.filter(([part]) => part !== 'catchUp' || balance.catchUp).map(([part, label]) => (
          <Line key={part} label={label} tenths={balance[part]} />
        ))}
        <Divider />
        <Line label={`In the ${files}`} note={verdict} tenths={balance.file} bold />
      </Column>
      {passedOver.length > 0 && (
        <Column gap="xs">
          <Caption weight="semibold">What was passed over</Caption>
          {Object.entries(PASS_REASONS).map(([reason, label]) => {
            const own = passedOver.filter((each) => each.reason === reason);
            const tenths = own.reduce((sum, each) => sum + each.tenths, 0) || undefined;
            const note = nameSome(own.map((each) => placeAmong(sources, each)));
            return (
              own.length > 0 && <Line key={reason} label={label} note={note} tenths={tenths} />
            );
          })}
        </Column>
      )}
    </FoldAway>
  );
}
