export { useChart } from './hooks/useChart';
export { ChartScreen } from './screens/ChartScreen';
export { HomeScreen } from './screens/HomeScreen';
