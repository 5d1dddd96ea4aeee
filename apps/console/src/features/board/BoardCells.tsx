import {
  aviatorStatusLabel,
  type BoardAviator,
  type BoardColumn,
  rosterStatus,
  shownCell,
} from '@rotorbook/domain';
import { memo } from 'react';
import { Link } from 'react-router';

import { STATUS_ICONS } from '@/features/roster';
import { Icon } from '@/ui/Icon';

import styles from './BoardCells.module.css';

export const AviatorCell = memo(function AviatorCell({
  aviator,
  to,
}: {
  aviator: BoardAviator;
  to: string;
}) {
  const status = rosterStatus(aviator);
  const labels = aviator.labels.map(({ name }) => name);
  const line = [aviatorStatusLabel({ ...aviator, items: aviator.cells }), ...labels].join(' · ');
  return (
    <th scope="row">
      <Link
        to={to}
        title={`${aviator.name}: ${line}`}
        data-tone={status}
        className={styles.aviator}
      >
        <Icon icon={STATUS_ICONS[status]} />
        <strong>{aviator.name}</strong> <small>{line}</small>
      </Link>
    </th>
  );
});

export const RequirementCell = memo(function RequirementCell({
  aviator,
  column,
}: {
  aviator: BoardAviator;
  column: BoardColumn;
}) {
  const cell = shownCell(aviator, column);
  if (!cell)
    return (
      <td className={styles.none}>{column.issued && aviator.sets.length === 0 ? 'No set' : '–'}</td>
    );
  const { tone, figure, label, detail } = cell;
  return (
    <td title={detail || undefined}>
      <div data-tone={tone} className={styles.cell}>
        <strong>{figure}</strong>{' '}
        <small>
          <Icon icon={STATUS_ICONS[tone]} />
          {label}
        </small>
      </div>
    </td>
  );
});
