export { PipeLengthScreen as default } from '@/components/screens/pipe-length-screen';
