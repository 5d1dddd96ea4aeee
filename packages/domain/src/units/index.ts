export { splitAddresses } from './addresses.service';
export {
  invitationListSchema,
  invitationReportSchema,
  invitationSchema,
  type InvitationList,
  type InvitationReport,
} from './invitation.validation';
export {
  findByName,
  ROSTER_SORTS,
  sortBySurname,
  sortRoster,
  type RosterSort,
} from './order.service';
export { progressPoints, type ProgressPoint } from './progress.service';
export { lacksQualifyingFlight, summingCuts, turnsOnEarlierFlying } from './reach.service';
export { rosterAsCsv, shortfallsAsCsv } from './roster.csv';
export {
  describeUnjudgedAviators,
  describeLastSync,
  describeMostUrgent,
  describeNoShortfalls,
  describeScope,
  describeShortfall,
  formatRosterCount,
  rosterStatusLabel,
  UNCONFIRMED_MEANING,
} from './roster.format';
export {
  countRoster,
  distinctNames,
  dueDayOf,
  isSyncStale,
  leadingItem,
  rosterStatus,
  scopeRoster,
  sumOfTenths,
} from './roster.service';
export {
  aviatorDetailSchema,
  laterDaySchema,
  ROSTER_STATUSES,
  rosterQuerySchema,
  rosterSchema,
  UNIT_HOUR_CATEGORIES,
  unitHoursQuerySchema,
  unitHoursSchema,
  unitsOverviewSchema,
  type AviatorDetail,
  type Roster,
  type RosterAviator,
  type RosterStatus,
  type UnitFigures,
  type UnitHours,
  type UnitHoursQuery,
  type UnitsOverview,
} from './roster.validation';
export { shareDetail, shareReadiness, type RosterLogbook } from './sharing.service';
export { SHORTFALL_HORIZONS, shortfallsOf, type Shortfall } from './shortfall.service';
export {
  describeManagers,
  describePerson,
  DISSOLVE_WARNING,
  lastManagerWarning,
  MANAGER_POWERS,
  memberName,
  UNIT_ROLE_LABELS,
  UNIT_SHARING,
} from './unit.format';
export { isLastManager, managesUnit } from './unit.service';
export {
  acceptRequestSchema,
  leaveRequestSchema,
  MAX_MANAGED_UNITS,
  MAX_UNIT_MEMBERS,
  membershipSchema,
  successorSchema,
  unitFieldsSchema,
  unitMemberSchema,
  type LeaveRequest,
  type Membership,
  type Successor,
  type UnitFields,
  type UnitMember,
  type UnitRole,
} from './unit.validation';
export { bindIssued, issuedProblem, lackedByLogbook } from './sets/issued.service';
