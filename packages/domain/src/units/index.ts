export { splitAddresses } from './addresses.service';
export { assembleBoard } from './board/board.service';
export {
  BOARD_VIEWS,
  boardQuerySchema,
  boardSchema,
  briefQuerySchema,
  type Board,
  type BoardAviator,
  type BoardQuery,
  type BriefQuery,
} from './board/board.validation';
export { layOutBoard, shownCell, type BoardColumn, type BoardLayout } from './board/layout.service';
export { shareDetail, withNoDetail } from './detail.service';
export {
  invitationListSchema,
  invitationReportSchema,
  invitationSchema,
  type InvitationList,
  type InvitationReport,
} from './invitation.validation';
export { judgeAviator, type Judgement } from './judgement.service';
export {
  distinctLabels,
  LABEL_KIND_NAMES,
  LABEL_KINDS,
  labelKey,
  readLabelKeys,
  relabel,
  USUAL_LABELS,
  withLabels,
  type LabelKind,
  type MemberLabel,
} from './label.service';
export {
  findByName,
  ROSTER_SORTS,
  sortBySurname,
  sortRoster,
  type RosterSort,
} from './order.service';
export { groupFlying, type FlyingGroup, type FlyingNeed } from './plan.service';
export { progressPoints, type ProgressPoint } from './progress.service';
export { boardAsCsv, flyingAsCsv, rosterAsCsv, shortfallsAsCsv } from './roster.csv';
export {
  aviatorStatusLabel,
  describeItemPeriods,
  describeLastSync,
  describeMostUrgent,
  describeNoShortfalls,
  describeScope,
  describeShortfall,
  describeUnjudgedAviators,
  formatRosterCount,
  rosterStatusLabel,
  UNCONFIRMED_MEANING,
} from './roster.format';
export {
  countRoster,
  distinctNames,
  dueDayOf,
  isSyncStale,
  itemTone,
  leadingItem,
  rosterStatus,
  scopeRoster,
  sumOfTenths,
  withEachTask,
  withItems,
  type ItemTone,
} from './roster.service';
export {
  aviatorDetailSchema,
  laterDaySchema,
  planQuerySchema,
  ROSTER_STATUSES,
  rosterItemsQuerySchema,
  rosterQuerySchema,
  rosterSchema,
  UNIT_HOUR_CATEGORIES,
  unitHoursQuerySchema,
  unitHoursSchema,
  unitPlanSchema,
  unitsOverviewSchema,
  type AviatorDetail,
  type DetailItem,
  type JudgedPerson,
  type Roster,
  type RosterAviator,
  type RosterItem,
  type RosterItemsQuery,
  type RosterStatus,
  type UnitFigures,
  type UnitHours,
  type UnitHoursQuery,
  type UnitPlan,
  type UnitsOverview,
} from './roster.validation';
export { bindIssued, lackedByLogbook } from './sets/issued.service';
export { adjustIssued } from './sets/issuedAdjustment.service';
export { issuingPatches, leavingPatches, type IssuingLogbook } from './sets/issuing.service';
export {
  describeSetChanges,
  describeSetSize,
  SET_STANDING_LABELS,
  tasksOfSet,
  unacceptedItems,
} from './sets/set.format';
export {
  describeSetRequirement,
  ownTwinsOf,
  reviseSet,
  setRequirementKey,
  setRequirementTitle,
  unacceptedRequirements,
  withSetRequirements,
} from './sets/set.service';
export {
  assignedSetSchema,
  issuedAdjustmentSchema,
  MAX_UNIT_SETS,
  newSetSchema,
  requirementSetSchema,
  setAcceptanceSchema,
  setChangeSchema,
  type AssignedSet,
  type IssuedAdjustment,
  type NewSet,
  type RequirementSet,
  type SentSet,
  type SetAcceptance,
  type SetChange,
  type SetRequirement,
  type SetRequirementFields,
} from './sets/set.validation';
export {
  draftOfSetRequirement,
  issuedAdjustmentFormSchema,
  setFormSchema,
  setRequirementDraftSchema,
  setTasksFormSchema,
  type SetRequirementDraft,
} from './sets/setDraft.validation';
export { shareReadiness } from './sharing.service';
export {
  SHORTFALL_HORIZONS,
  shortfallsByHorizon,
  shortfallsOf,
  type Shortfall,
} from './shortfall.service';
export {
  describeManagers,
  describePerson,
  DISSOLVE_WARNING,
  lapsedManagerWarning,
  lastManagerWarning,
  MANAGER_POWERS,
  memberName,
  UNIT_ROLE_LABELS,
  UNIT_SHARING,
} from './unit.format';
export { awaitsAcceptance, isLastManager, managesUnit } from './unit.service';
export {
  acceptRequestSchema,
  chosenAviatorsSchema,
  digestChoiceSchema,
  labelChangeSchema,
  leaveRequestSchema,
  MAX_MANAGED_UNITS,
  MAX_MEMBER_LABELS,
  MAX_UNIT_MEMBERS,
  membershipSchema,
  newUnitSchema,
  reminderReportSchema,
  successorSchema,
  unitFieldsSchema,
  unitMemberSchema,
  type DigestChoice,
  type LabelChange,
  type LeaveRequest,
  type Membership,
  type NewUnit,
  type ReminderReport,
  type SetStanding,
  type Successor,
  type UnitFields,
  type UnitMember,
  type UnitRole,
} from './unit.validation';
