import { countOf } from '@rotorbook/domain';
import { Navigate } from 'react-router';

import { UnitsBoard } from '../components/overview/UnitsBoard';
import { JudgedPage } from '../components/shell/JudgedPage';
import { Loaded } from '../components/ui/Loaded';
import { useManagedUnits, useOverview } from '../hooks/useUnits';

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
