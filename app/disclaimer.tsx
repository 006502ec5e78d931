export { DisclaimerScreen as default } from '@/features/shell';
