export { RecentsScreen as default } from '@/components/screens/list-screen';
