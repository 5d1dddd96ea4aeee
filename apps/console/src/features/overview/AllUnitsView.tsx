import { countOf } from '@rotorbook/domain';
import { Navigate } from 'react-router';

import { JudgedPage } from '@/shell/JudgedPage';
import { useManagedUnits, useOverview } from '@/store/useUnits';
import { Loaded } from '@/ui/Loaded';

import { UnitsBoard } from './UnitsBoard';

export function AllUnitsView() {
  const units = useManagedUnits();
  const query = useOverview();
  if (units.length === 0) return <Navigate to="/" replace />;
  return (
    <JudgedPage
      title="All units"
      subject={
        query.data &&
        `${countOf(query.data.all.aviators, 'aviator')} in ${countOf(units.length, 'unit')}`
      }
    >
      <Loaded query={query}>{(overview) => <UnitsBoard overview={overview} />}</Loaded>
    </JudgedPage>
  );
}
