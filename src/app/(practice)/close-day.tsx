export { CloseDayScreen as default } from '@/components/followUps/CloseDayScreen';
