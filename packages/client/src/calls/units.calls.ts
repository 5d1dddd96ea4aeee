import type {
  AssignedSet,
  AviatorDetail,
  Board,
  BoardQuery,
  BriefQuery,
  Day,
  DigestChoice,
  InvitationList,
  InvitationReport,
  IssuedAdjustment,
  LeaveRequest,
  MemberLabel,
  Membership,
  NewUnit,
  ReminderReport,
  RequirementSet,
  Roster,
  SentSet,
  SetAcceptance,
  Successor,
  UnitFields,
  UnitHours,
  UnitHoursQuery,
  UnitMember,
  UnitPlan,
  UnitRole,
  UnitsOverview,
} from '@rotorbook/domain';
import type { CallOptions, Transport } from '../transport';
import { heavyCall, inQueue } from './heavyCall';

/** For a long list of invitations, or a large unit's brief. */
const LONG_DEADLINE_MS = 120_000;

type Relabelling = { userIds: string[]; add?: MemberLabel[]; remove?: MemberLabel[] };

/** Ids reach these calls from the address bar. With no unit's id, a path is that of all units. */
function path(...parts: (string | null)[]): string {
  return `/units/${parts.flatMap((part) => (part === null ? [] : encodeURIComponent(part))).join('/')}`;
}

function setCalls({ json }: Transport) {
  const setPath = (id: string, ...parts: string[]) => path(id, 'requirement-sets', ...parts);
  return {
    sets: (id: string) => json<{ sets: RequirementSet[] }>('GET', setPath(id)),
    createSet: (id: string, body: SentSet) => json<{ id: string }>('POST', setPath(id), { body }),
    changeSet: (id: string, setId: string, body: Partial<SentSet> & { basedOn?: number }) =>
      json('PATCH', setPath(id, setId), { body }),
    deleteSet: (id: string, setId: string) => json('DELETE', setPath(id, setId)),
    assignSet: (id: string, setId: string, userIds: string[]) =>
      json('POST', setPath(id, setId, 'assign'), { body: { userIds } }),
    withdrawSet: (id: string, setId: string, userIds: string[]) =>
      json('POST', setPath(id, setId, 'withdraw'), { body: { userIds } }),
    adjust: (id: string, userId: string, body: IssuedAdjustment) =>
      json('POST', path(id, 'aviators', userId, 'adjustments'), { body }),

    ownSet: (id: string, setId: string) => json<AssignedSet>('GET', setPath(id, setId)),
    acceptSet: (id: string, setId: string, body: Partial<SetAcceptance> = {}) =>
      json('POST', setPath(id, setId, 'accept'), { body }),
    dismissSetNews: (id: string, setId: string) => json('DELETE', setPath(id, setId, 'news')),
  };
}

/** These wait for a job process on the server. */
function statusCalls(transport: Transport) {
  const queued = <Result>(address: string, query: CallOptions['query']) =>
    heavyCall<Result>(transport, 'GET', address, { query });
  return {
    roster: (id: string, on?: Day) => queued<Roster>(path(id, 'roster'), { on, tasks: 'list' }),
    aviator: (id: string, userId: string, on?: Day) =>
      queued<AviatorDetail>(path(id, 'aviators', userId), { on }),
    overview: (on?: Day) => queued<UnitsOverview>(path('overview'), { on }),
    board: (id: string | null, query: Partial<BoardQuery> = {}) =>
      queued<Board>(path(id, 'board'), query),
    plan: (id: string | null, through?: Day) => queued<UnitPlan>(path(id, 'plan'), { through }),
    hours: (id: string, query: Partial<UnitHoursQuery> = {}) =>
      queued<UnitHours>(path(id, 'hours'), query),
    brief: (id: string | null, query: Partial<BriefQuery> = {}) =>
      inQueue(transport, (options) => transport.bytes(path(id, 'brief'), options), {
        query,
        deadlineMs: LONG_DEADLINE_MS,
      }),
  };
}

export function unitsCalls(transport: Transport) {
  const { json } = transport;
  return {
    list: () => json<{ memberships: Membership[] }>('GET', '/units'),
    create: (body: NewUnit) => json<{ id: string }>('POST', '/units', { body }),
    rename: (id: string, body: UnitFields) => json('PATCH', path(id), { body }),
    dissolve: (id: string) => json('DELETE', path(id)),

    accept: (id: string, role: UnitRole) => json('POST', path(id, 'accept'), { body: { role } }),
    decline: (id: string, role: UnitRole) => json('POST', path(id, 'decline'), { body: { role } }),
    leave: (id: string, body: LeaveRequest) => json('POST', path(id, 'leave'), { body }),
    successors: (id: string) => json<{ successors: Successor[] }>('GET', path(id, 'successors')),

    members: (id: string) => json<{ members: UnitMember[] }>('GET', path(id, 'members')),
    /** Also sends an unanswered invitation again. */
    invite: (id: string, email: string, role: UnitRole) =>
      json('POST', path(id, 'invitations'), { body: { email, role } }),
    inviteList: (id: string, body: InvitationList) =>
      json<InvitationReport>('POST', path(id, 'invitation-lists'), {
        body,
        deadlineMs: LONG_DEADLINE_MS,
      }),
    withdrawInvitation: (id: string, memberId: string) =>
      json('DELETE', path(id, 'invitations', memberId)),
    makeManager: (id: string, memberId: string) =>
      json('POST', path(id, 'members', memberId, 'promote')),
    removeMember: (id: string, memberId: string, allRoles = false) =>
      json('DELETE', path(id, 'members', memberId), { query: { allRoles: String(allRoles) } }),
    relabel: (id: string, body: Relabelling) => json('POST', path(id, 'labels'), { body }),

    remind: (id: string, userIds: string[]) =>
      heavyCall<ReminderReport>(transport, 'POST', path(id, 'reminders'), { body: { userIds } }),
    chooseDigest: (id: string, body: DigestChoice) => json('PATCH', path(id, 'digest'), { body }),

    ...statusCalls(transport),
    ...setCalls(transport),
  };
}
