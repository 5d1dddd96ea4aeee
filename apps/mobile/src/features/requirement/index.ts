export { RequirementDetailScreen } from './detail/RequirementDetailScreen';
export { EditRequirementScreen } from './editor/EditRequirementScreen';
export { NewRequirementScreen } from './editor/NewRequirementScreen';
export { TemplatePicker } from './editor/TemplatePicker';
export { FlyNextScreen } from './FlyNextScreen';
export { NewTaskScreen } from './taskList/NewTaskScreen';
export { PasteTasksScreen } from './taskList/PasteTasksScreen';
export { TaskListScreen } from './taskList/TaskListScreen';
