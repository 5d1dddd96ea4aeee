import {
  type BoardQuery,
  managesUnit,
  type Membership,
  type UnitHoursQuery,
  type UnitMember,
} from '@rotorbook/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useOutletContext } from 'react-router';

import { api } from '@/services/api';
import { lastUnitId } from '@/services/storedValue';

import { useJudgedDay } from './useJudgedDay';
import { useStored } from './useStored';

/** A console that is left open follows new flights and departures. No status outlasts its day. */
const LIVE = { refetchInterval: 60_000 };

/** Sooner while a set's change is on its way to someone's logbook. */
function intervalFor(people: readonly Pick<UnitMember, 'sets'>[] = []): number {
  const isUpdating = people.some(({ sets }) => sets.some((set) => set.standing === 'updating'));
  return isUpdating ? 3000 : LIVE.refetchInterval;
}

export function useMemberships() {
  return useQuery({
    queryKey: ['units', 'memberships'],
    queryFn: async () => (await api.units.list()).memberships,
    refetchOnMount: false,
    retryOnMount: false,
    ...LIVE,
  });
}

export function useManagedUnits(): Membership[] {
  return useMemberships().data?.filter(managesUnit) ?? [];
}

/** The unit that this browser last opened, or else the first. */
export function useHomeUnit(): Membership | undefined {
  const units = useManagedUnits();
  const lastId = useStored(lastUnitId);
  return units.find(({ unitId }) => unitId === lastId) ?? units[0];
}

/** The unit in the address, for anything drawn inside `UnitFrame`. */
export function useUnit(): Membership {
  return useOutletContext();
}

/** For a view that also serves all units, which have no id. */
export function useScope(): { unitId: string | null; unitName: string } {
  return useOutletContext<Membership | undefined>() ?? { unitId: null, unitName: 'All units' };
}

export function useBoard(columns: BoardQuery['columns']) {
  const { unitId } = useScope();
  const { today, on } = useJudgedDay();
  return useQuery({
    queryKey: ['units', unitId, 'board', columns, today, on],
    queryFn: () => api.units.board(unitId, { on, columns }),
    refetchInterval: ({ state }) => intervalFor(state.data?.aviators),
  });
}

export function usePlan() {
  const { unitId } = useScope();
  const { today, on } = useJudgedDay();
  return useQuery({
    queryKey: ['units', unitId, 'plan', today, on],
    queryFn: () => api.units.plan(unitId, on),
    refetchInterval: ({ state }) => intervalFor(state.data?.aviators),
  });
}

export function useSets() {
  const { unitId } = useUnit();
  return useQuery({
    queryKey: ['units', unitId, 'sets'],
    queryFn: async () => (await api.units.sets(unitId)).sets,
    ...LIVE,
  });
}

export function useRoster() {
  const { unitId } = useUnit();
  const { today, on } = useJudgedDay();
  return useQuery({
    queryKey: ['units', unitId, 'roster', today, on],
    queryFn: () => api.units.roster(unitId, on),
    refetchInterval: ({ state }) => intervalFor(state.data?.aviators),
  });
}

export function useAviator(userId: string) {
  const { unitId } = useUnit();
  const { today, on } = useJudgedDay();
  return useQuery({
    queryKey: ['units', unitId, 'aviator', userId, today, on],
    queryFn: () => api.units.aviator(unitId, userId, on),
    ...LIVE,
  });
}

export function useHours(query: Partial<UnitHoursQuery>) {
  const { unitId } = useUnit();
  return useQuery({
    queryKey: ['units', unitId, 'hours', query],
    queryFn: () => api.units.hours(unitId, query),
    placeholderData: keepPreviousData,
    ...LIVE,
  });
}

export function useMembers(status?: UnitMember['status']) {
  const { unitId } = useUnit();
  return useQuery({
    queryKey: ['units', unitId, 'members'],
    queryFn: () => api.units.members(unitId),
    select: ({ members }) => members.filter((member) => !status || member.status === status),
    refetchInterval: ({ state }) => intervalFor(state.data?.members),
  });
}

export type RosterMember = UnitMember & { userId: string };

/** The members who fly and have accepted. */
export function onRoster(members: readonly UnitMember[]): RosterMember[] {
  return members.filter(
    (member): member is RosterMember => member.role === 'aviator' && member.userId !== null,
  );
}

export function useOverview() {
  const { today, on } = useJudgedDay();
  return useQuery({
    queryKey: ['units', 'overview', today, on],
    queryFn: () => api.units.overview(on),
    ...LIVE,
  });
}
