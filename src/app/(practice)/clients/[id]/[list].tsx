export { RecordsScreen as default } from '@/components/clients/RecordsScreen';
