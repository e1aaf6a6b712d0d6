export { CalculatorScreen as default } from '@/components/screens/calculator-screen';
