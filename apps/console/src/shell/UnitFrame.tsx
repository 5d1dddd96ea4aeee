import { type ReactNode, useEffect } from 'react';
import { Outlet, useParams } from 'react-router';

import { lastUnitId } from '@/services/storedValue';
import { useManagedUnits } from '@/store/useUnits';

type Props = { otherwise: ReactNode };

/** Gives its views the unit in the address, if the account manages it. */
export function UnitFrame({ otherwise }: Props) {
  const { unitId = null } = useParams();
  const unit = useManagedUnits().find((each) => each.unitId === unitId);
  useEffect(() => lastUnitId.set(unitId), [unitId]);
  return unit ? <Outlet key={unitId} context={unit} /> : otherwise;
}
