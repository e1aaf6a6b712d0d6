export { IdentifyScreen as default } from '@/components/screens/identify-screen';
