export { SequenceScreen as default } from '@/components/screens/sequence-screen';
