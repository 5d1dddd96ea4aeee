import { failedWith } from '@rotorbook/client';
import { isSyncStale } from '@rotorbook/domain';
import { useParams } from 'react-router';

import { MonthlyHoursCard, ProgressCard, useHoursChoices } from '@/features/hours';
import { JudgedPage } from '@/shell/JudgedPage';
import { useAviator, useHours, useUnit } from '@/store/useUnits';
import { Layout } from '@/ui/Layout';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';

import { AviatorHero } from './AviatorHero';
import { CareerCard } from './CareerCard';
import { RequirementsCard } from './RequirementsCard';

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
