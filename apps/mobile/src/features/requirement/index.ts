export { RequirementDetailScreen } from './detail/RequirementDetailScreen';
export { EditRequirementScreen } from './editor/EditRequirementScreen';
export { NewRequirementScreen } from './editor/NewRequirementScreen';
export { TemplatePicker } from './editor/TemplatePicker';
