import { BoltChartScreen } from '@/components/screens/bolt-chart-screen';

export { BoltChartScreen as default } from '@/components/screens/bolt-chart-screen';
