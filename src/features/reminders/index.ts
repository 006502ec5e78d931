export { ReminderCoordinator } from './ReminderCoordinator';
