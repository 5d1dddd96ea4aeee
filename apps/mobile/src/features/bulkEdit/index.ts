export { SelectButton, SelectionBar } from './SelectionBar';
export { useSelection, type Selection } from './useSelection';
