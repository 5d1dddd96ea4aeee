export {
  accessStanding,
  hasAccess,
  OFFLINE_GRACE_DAYS,
  type AccessStanding,
  type KnownAccess,
} from './access.service';
export {
  accessReportSchema,
  entitlementSchema,
  type AccessReport,
  type Entitlement,
} from './access.validation';
