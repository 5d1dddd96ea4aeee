export { InvitationScreen } from './InvitationScreen';
export { SetScreen } from './SetScreen';
export { UnitNotices } from './UnitNotices';
export { UnitScreen } from './UnitScreen';
export { UnitsGroup } from './UnitsGroup';
