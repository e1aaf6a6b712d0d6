export { NoSuchPage as default } from '@/components/screens/dead-ends';
