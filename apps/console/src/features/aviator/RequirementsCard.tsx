import {
  type AviatorDetail,
  type DetailItem,
  itemTone,
  REQUIREMENT_KIND_LABELS,
  REQUIREMENT_KINDS,
  TASK_LIST_ID,
} from '@rotorbook/domain';
import { shieldOutline } from 'ionicons/icons';

import { StatusPill } from '@/features/roster';
import { Card } from '@/ui/Card';
import { DialogButton } from '@/ui/DialogButton';
import { Disclosure } from '@/ui/Disclosure';
import { EmptyView } from '@/ui/EmptyView';
import { Meter } from '@/ui/Meter';

import { AdjustDialog } from './AdjustDialog';
import styles from './RequirementsCard.module.css';

type Props = { aviator: AviatorDetail };

function RequirementLine({ aviator, item }: Props & { item: DetailItem }) {
  const { id, kind, title, badge, advice, rule, setName, adjustable } = item;
  const isTaskList = id === TASK_LIST_ID;
  const toAdjust = (isTaskList ? aviator.tasks : [item]).filter((each) => each.adjustable);
  const notes = [
    rule && !setName && aviator.sets.length > 0 && 'Their own',
    adjustable?.open.adjustedFor && `This period: ${adjustable.open.adjustedFor}`,
    adjustable?.last.adjustedFor && `Last period: ${adjustable.last.adjustedFor}`,
  ];
  return (
    <li>
      <div className={styles.head}>
        {title}
        <StatusPill status={itemTone(aviator, item)} label={badge} />
      </div>
      {!item.missedPeriod && <p className="caption">{advice}</p>}
      {kind === 'currency' && rule !== advice && <p className="caption">{rule}</p>}
      <Meter item={item} />
      <div className={styles.foot}>
        <span className="caption">{notes.filter(Boolean).join(' · ')}</span>
        {toAdjust.length > 0 && (
          <DialogButton
            variant="quiet"
            aria-label={`Prorate or waive ${title}`}
            dialog={(close) => (
              <AdjustDialog aviator={aviator} title={title} items={toAdjust} onClose={close} />
            )}
          >
            Prorate or waive
          </DialogButton>
        )}
      </div>
      {isTaskList && (
        <Disclosure label="Each task">
          <ul>
            {aviator.tasks.map((task) => (
              <RequirementLine key={task.id} aviator={aviator} item={task} />
            ))}
          </ul>
        </Disclosure>
      )}
    </li>
  );
}

export function RequirementsCard({ aviator }: Props) {
  const groups = REQUIREMENT_KINDS.map((kind) => ({
    kind,
    items: aviator.items.filter((item) => item.kind === kind),
  })).filter(({ items }) => items.length > 0);

  return (
    <Card title="Requirements" note={aviator.sets.map(({ name }) => name).join(', ')}>
      {groups.length === 0 && (
        <EmptyView
          icon={shieldOutline}
          title="Nothing tracked"
          line="Assign them a set under Requirements."
        />
      )}
      {groups.map(({ kind, items }) => (
        <div key={kind} className={styles.group}>
          <h3>{REQUIREMENT_KIND_LABELS[kind]}</h3>
          <ul>
            {items.map((item) => (
              <RequirementLine key={item.id} aviator={aviator} item={item} />
            ))}
          </ul>
        </div>
      ))}
    </Card>
  );
}
