export { PassbookScreen as default } from '@/features/passbook';
