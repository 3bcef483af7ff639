export { RequestsScreen as default } from '@/components/requests/RequestsScreen';
