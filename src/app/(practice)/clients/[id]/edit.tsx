export { EditClientScreen as default } from '@/components/clients/EditClientScreen';
