export { ReminderCoordinator } from './ReminderCoordinator';
export { RemindersScreen } from './RemindersScreen';
export { useNextReminderSummary } from './useNextReminderSummary';
