export { NewAppointmentScreen as default } from '@/components/booking/NewAppointmentScreen';
