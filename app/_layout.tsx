import { FaultScreen } from '@/components/screens/dead-ends';

export { Root as default } from '@/components/screens/root';

export const unstable_settings = { screenErrorBoundary: FaultScreen };
