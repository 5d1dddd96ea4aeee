export { LogbookHero } from './LogbookHero';
export { newRequirement } from './newRequirement';
export { OtherDayBanner } from './OtherDayBanner';
export { PeriodMeter } from './PeriodMeter';
export { ReadinessScreen } from './ReadinessScreen';
export { ReminderRow } from './ReminderRow';
export { useOtherDay } from './useOtherDay';
export { useReminders } from './useReminders';
