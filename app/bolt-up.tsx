export { BoltUpScreen as default } from '@/components/screens/bolt-up-screen';
