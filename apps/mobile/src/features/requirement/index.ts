export { RuleDetailScreen } from './detail/RuleDetailScreen';
export { EditRuleScreen } from './editor/EditRuleScreen';
export { NewRuleScreen } from './editor/NewRuleScreen';
export { TemplatePicker } from './editor/TemplatePicker';
