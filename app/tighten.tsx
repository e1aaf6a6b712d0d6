import { TightenScreen } from '@/components/screens/tighten-screen';

export { TightenScreen as default } from '@/components/screens/tighten-screen';
