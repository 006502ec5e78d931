export { ReminderCoordinator } from './ReminderCoordinator';
export { useNextReminderSummary } from './useNextReminderSummary';
