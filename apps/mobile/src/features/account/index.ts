export { AccountGroup } from './AccountGroup';
export { GateScreen } from './GateScreen';
export { SignInScreen } from './SignInScreen';
export { useAccountActions } from './useAccountActions';
