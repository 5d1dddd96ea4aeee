export {
  CONDITION_SYMBOLS,
  CONDITIONS,
  isConditionSymbol,
  modesFlown,
  slicesToTenths,
  TAG_MODES,
  tenthsToSlices,
  withInstrumentLight,
  type ConditionSlice,
  type ConditionSymbol,
  type TagMode,
} from './condition.service';
