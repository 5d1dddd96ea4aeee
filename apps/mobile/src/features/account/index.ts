export { AccountGroup } from './AccountGroup';
export { useAccountActions } from './useAccountActions';
