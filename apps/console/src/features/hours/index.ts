export { HoursView } from './HoursView';
export { MonthlyChart } from './MonthlyChart';
export { MonthlyHoursCard } from './MonthlyHoursCard';
export { ProgressCard } from './ProgressCard';
export { Sparkbars } from './Sparkbars';
export { useHoursChoices } from './useHoursChoices';
