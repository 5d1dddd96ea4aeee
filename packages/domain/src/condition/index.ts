export {
  CONDITION_SYMBOLS,
  CONDITIONS,
  modesFlown,
  slicesToTenths,
  TAG_MODES,
  tenthsToSlices,
  withInstrumentLight,
  type ConditionSlice,
  type ConditionSymbol,
  type TagMode,
} from './condition.service';
