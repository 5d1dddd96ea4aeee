import {
  addOutline,
  alertCircleOutline,
  flagOutline,
  gridOutline,
  idCardOutline,
  layersOutline,
  listOutline,
  mailOutline,
  navigateOutline,
  peopleOutline,
  personCircleOutline,
  settingsOutline,
  trendingUpOutline,
} from 'ionicons/icons';
import { useState, type ComponentType } from 'react';
import { Link, useLocation, useMatch } from 'react-router';

import { useJudgedDay } from '@/store/useJudgedDay';
import { useHomeUnit, useManagedUnits } from '@/store/useUnits';
import mark from '@/theme/mark.svg';
import { Icon } from '@/ui/Icon';

import styles from './Sidebar.module.css';

const VIEWS = [
  { path: '', label: 'Roster', icon: peopleOutline },
  { path: '/board', label: 'Board', icon: gridOutline, forAllUnits: true },
  { path: '/shortfalls', label: 'Shortfalls', icon: alertCircleOutline },
  { path: '/plan', label: 'Who must fly', icon: navigateOutline, forAllUnits: true },
  { path: '/hours', label: 'Hours', icon: trendingUpOutline },
  { path: '/requirements', label: 'Requirements', icon: listOutline },
  { path: '/invitations', label: 'Invitations', icon: mailOutline },
  { path: '/members', label: 'Members', icon: idCardOutline },
  { path: '/settings', label: 'Settings', icon: settingsOutline },
];

export type SidebarProps = { NewUnitDialog: ComponentType<{ onClose: () => void }> };

export function Sidebar({ NewUnitDialog }: SidebarProps) {
  const units = useManagedUnits();
  const { pathname } = useLocation();
  const { linkTo } = useJudgedDay();
  const [creating, setCreating] = useState(false);
  const params = useMatch('/units/:unitId/*')?.params;
  const open = units.find(({ unitId }) => unitId === params?.unitId);
  const lastOpened = useHomeUnit();
  const home = open ?? lastOpened;
  const view = VIEWS.find(({ path }) => path === `/${open ? params?.['*'] : params?.unitId}`);
  const viewPath = view?.path ?? '';
  const inAllUnits = !open && (pathname === '/units' || Boolean(view?.forAllUnits));

  const entry = (
    to: string,
    label: string,
    icon: string,
    current: 'page' | boolean = to === pathname && 'page',
  ) => (
    <Link key={to} to={linkTo(to)} aria-current={current} className={styles.entry}>
      <Icon icon={icon} />
      <span className="two-lines">{label}</span>
    </Link>
  );

  return (
    <header className={`${styles.sidebar} screen-only`}>
      <div className={styles.inner}>
        <Link to="/" className={styles.brand}>
          <img src={mark} alt="" width={36} height={36} />
          Rotorbook
        </Link>
        {home && (
          <nav aria-label="Views" className={styles.views}>
            {VIEWS.map(({ path, label, icon, forAllUnits }) =>
              inAllUnits && forAllUnits
                ? entry(`/units${path}`, label, icon)
                : entry(
                    `/units/${home.unitId}${path}`,
                    label,
                    icon,
                    home === open && path === viewPath && 'page',
                  ),
            )}
          </nav>
        )}
        <nav aria-label="Units" className={styles.units}>
          {units.length > 1 &&
            entry(
              `/units${view?.forAllUnits ? viewPath : ''}`,
              'All units',
              layersOutline,
              inAllUnits,
            )}
          {units.map((unit) =>
            entry(`/units/${unit.unitId}${viewPath}`, unit.unitName, flagOutline, unit === open),
          )}
          <button type="button" className={styles.entry} onClick={() => setCreating(true)}>
            <Icon icon={addOutline} />
            <span>New unit</span>
          </button>
        </nav>
        <div className={styles.account}>{entry('/account', 'Account', personCircleOutline)}</div>
      </div>
      {creating && <NewUnitDialog onClose={() => setCreating(false)} />}
    </header>
  );
}
