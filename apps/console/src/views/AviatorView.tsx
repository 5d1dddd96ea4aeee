import { failedWith } from '@rotorbook/client';
import { isSyncStale } from '@rotorbook/domain';
import { useParams } from 'react-router';

import { AviatorHero } from '../components/aviator/AviatorHero';
import { CareerCard } from '../components/aviator/CareerCard';
import { RequirementsCard } from '../components/aviator/RequirementsCard';
import { MonthlyHoursCard } from '../components/hours/MonthlyHoursCard';
import { ProgressCard } from '../components/hours/ProgressCard';
import { JudgedPage } from '../components/shell/JudgedPage';
import { Layout } from '../components/ui/Layout';
import { Loaded } from '../components/ui/Loaded';
import { Notice } from '../components/ui/Notice';
import { useHoursChoices } from '../hooks/useHoursChoices';
import { useAviator, useHours, useUnit } from '../hooks/useUnits';

export function AviatorView() {
  const { userId = '' } = useParams();
  const { unitName } = useUnit();
  const detail = useAviator(userId);
  const monthly = useHours({ ...useHoursChoices().query, userId });
  const shown = failedWith(detail.error, 'refused') ? undefined : detail.data;
  return (
    <JudgedPage
      title={shown?.name ?? 'Aviator'}
      subject={[unitName, ...(shown?.aircraft ?? [])].join(' · ')}
    >
      <Loaded query={detail}>
        {(aviator) => (
          <>
            <AviatorHero aviator={aviator} />
            {isSyncStale(aviator) && (
              <Notice>
                This logbook has not synced for some time. Flights and changes made since then are
                missing here.
              </Notice>
            )}
            <Layout as="aside">
              <Layout as="stack">
                <ProgressCard aviator={aviator} />
                <Loaded query={monthly}>{(hours) => <MonthlyHoursCard hours={hours} />}</Loaded>
                {aviator.career.length > 0 && <CareerCard career={aviator.career} />}
              </Layout>
              <RequirementsCard aviator={aviator} />
            </Layout>
          </>
        )}
      </Loaded>
    </JudgedPage>
  );
}
