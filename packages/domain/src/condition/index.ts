export {
  CONDITION_SYMBOLS,
  CONDITIONS,
  slicesToTenths,
  tenthsToSlices,
  type ConditionSymbol,
} from './condition.service';
