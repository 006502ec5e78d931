export { RatesScreen as default } from '@/features/settings';
