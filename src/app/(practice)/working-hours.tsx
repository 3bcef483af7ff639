export { WorkingHoursScreen as default } from '@/components/hours/WorkingHoursScreen';
