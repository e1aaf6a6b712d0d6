export { TightenScreen as default } from '@/components/screens/tighten-screen';
