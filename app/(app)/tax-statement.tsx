export { TaxStatementScreen as default } from '@/features/statements';
