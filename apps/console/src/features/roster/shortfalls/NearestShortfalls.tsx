import {
  describeShortfall,
  formatCount,
  type RosterAviator,
  SHORTFALL_HORIZONS,
  shortfallsOf,
} from '@rotorbook/domain';
import { useMemo } from 'react';
import { Link, useLocation } from 'react-router';

import { useAviatorLink } from '@/store/useAviatorLink';
import { Card } from '@/ui/Card';

import { StatusPill } from '../StatusPill';
import styles from './NearestShortfalls.module.css';
import { NoShortfalls } from './NoShortfalls';

const SHOWN = 8;
const ROSTER_ONLY = ['q', 'status', 'sort', 'order'];
const [DAYS_AHEAD] = SHORTFALL_HORIZONS;

type Props = { aviators: readonly RosterAviator[] };

export function NearestShortfalls({ aviators }: Props) {
  const linkTo = useAviatorLink();
  const scope = new URLSearchParams(useLocation().search);
  for (const name of ROSTER_ONLY) scope.delete(name);
  const shortfalls = useMemo(() => shortfallsOf(aviators, DAYS_AHEAD), [aviators]);
  return (
    <div className="screen-only">
      <Card title="Nearest shortfalls">
        {shortfalls.length === 0 ? (
          <NoShortfalls daysAhead={DAYS_AHEAD} />
        ) : (
          <ul className={styles.list}>
            {shortfalls.slice(0, SHOWN).map(({ key, aviator, item, status, badge }) => (
              <li key={key}>
                <Link to={linkTo(aviator)}>
                  <span className="two-lines">{aviator.name}</span>
                  <StatusPill status={status} label={badge} />
                  <span className="caption">{describeShortfall(item)}</span>
                </Link>
              </li>
            ))}
            {shortfalls.length > SHOWN && (
              <li>
                <Link
                  to={{ pathname: 'shortfalls', search: scope.toString() }}
                  className={styles.all}
                >
                  See all {formatCount(shortfalls.length)}
                </Link>
              </li>
            )}
          </ul>
        )}
      </Card>
    </div>
  );
}
