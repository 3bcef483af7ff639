export { RowsScreen as default } from '@/components/reports/RowsScreen';
