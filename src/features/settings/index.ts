export { OfficialRateList } from './OfficialRateList';
export { RatesScreen } from './RatesScreen';
export { SettingsScreen } from './SettingsScreen';
