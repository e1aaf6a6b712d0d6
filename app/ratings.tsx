export { RatingsScreen as default } from '@/components/screens/ratings-screen';
