export { BoltChartScreen as default } from '@/components/screens/bolt-chart-screen';
