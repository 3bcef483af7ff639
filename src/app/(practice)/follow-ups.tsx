export { FollowUpsScreen as default } from '@/components/followUps/FollowUpsScreen';
