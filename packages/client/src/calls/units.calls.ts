import type {
  AviatorDetail,
  Day,
  InvitationList,
  InvitationReport,
  LeaveRequest,
  Membership,
  Roster,
  Successor,
  UnitFields,
  UnitHours,
  UnitHoursQuery,
  UnitMember,
  UnitRole,
  UnitsOverview,
} from '@rotorbook/domain';

import type { Transport } from '../transport';

/** A long list is a mail for each address. */
const LIST_DEADLINE_MS = 120_000;

export function unitsCalls({ json }: Transport) {
  // Ids reach these calls from the address bar.
  const path = (...parts: string[]) => `/units/${parts.map(encodeURIComponent).join('/')}`;
  return {
    list: () => json<{ memberships: Membership[] }>('GET', '/units'),
    create: (body: UnitFields) => json<{ id: string }>('POST', '/units', { body }),
    rename: (id: string, body: UnitFields) => json('PATCH', path(id), { body }),
    dissolve: (id: string) => json('DELETE', path(id)),

    accept: (id: string, role: UnitRole) => json('POST', path(id, 'accept'), { body: { role } }),
    /** Also declines an invitation. */
    leave: (id: string, body: LeaveRequest) => json('POST', path(id, 'leave'), { body }),
    successors: (id: string) => json<{ successors: Successor[] }>('GET', path(id, 'successors')),

    members: (id: string) => json<{ members: UnitMember[] }>('GET', path(id, 'members')),
    /** Also sends an unanswered invitation again. */
    invite: (id: string, email: string, role: UnitRole) =>
      json('POST', path(id, 'invitations'), { body: { email, role } }),
    inviteList: (id: string, body: InvitationList) =>
      json<InvitationReport>('POST', path(id, 'invitation-lists'), {
        body,
        deadlineMs: LIST_DEADLINE_MS,
      }),
    makeManager: (id: string, memberId: string) =>
      json('POST', path(id, 'members', memberId, 'promote')),
    /** Also withdraws an invitation. */
    removeMember: (id: string, memberId: string) => json('DELETE', path(id, 'members', memberId)),

    roster: (id: string, on?: Day) => json<Roster>('GET', path(id, 'roster'), { query: { on } }),
    aviator: (id: string, userId: string, on?: Day) =>
      json<AviatorDetail>('GET', path(id, 'aviators', userId), { query: { on } }),
    hours: (id: string, query: Partial<UnitHoursQuery> = {}) =>
      json<UnitHours>('GET', path(id, 'hours'), { query }),
    overview: (on?: Day) => json<UnitsOverview>('GET', path('overview'), { query: { on } }),
  };
}
