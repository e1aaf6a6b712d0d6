export { ModuleScreen as default } from '@/components/screens/module-screen';
