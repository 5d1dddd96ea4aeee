import {
  type AviatorDetail,
  REQUIREMENT_KINDS,
  rosterStatus,
  REQUIREMENT_KIND_LABELS,
} from '@rotorbook/domain';
import { shieldOutline } from 'ionicons/icons';

import { StatusPill } from '@/features/roster';
import { Card } from '@/ui/Card';
import { EmptyView } from '@/ui/EmptyView';
import { Meter } from '@/ui/Meter';

import styles from './RequirementsCard.module.css';

type Props = { aviator: AviatorDetail };

export function RequirementsCard({ aviator }: Props) {
  const groups = REQUIREMENT_KINDS.map((kind) => ({
    kind,
    items: aviator.items.filter((item) => item.kind === kind),
  })).filter(({ items }) => items.length > 0);
  return (
    <Card title="Requirements">
      {groups.length === 0 && (
        <EmptyView
          icon={shieldOutline}
          title="Nothing tracked"
          line="Ask the aviator to add their requirements under Readiness in the app."
        />
      )}
      {groups.map(({ kind, items }) => (
        <div key={kind} className={styles.group}>
          <h3>{REQUIREMENT_KIND_LABELS[kind]}</h3>
          <ul>
            {items.map((item) => (
              <li key={item.id}>
                <div className={styles.head}>
                  {item.title}
                  <StatusPill status={rosterStatus(aviator, item.status)} label={item.badge} />
                </div>
                <p className="caption">{item.advice}</p>
                {kind === 'currency' && item.rule !== item.advice && (
                  <p className="caption">{item.rule}</p>
                )}
                {item.period && <Meter {...item.period} />}
              </li>
            ))}
          </ul>
        </div>
      ))}
    </Card>
  );
}
