export { RatesScreen } from './RatesScreen';
export { SettingsScreen } from './SettingsScreen';
