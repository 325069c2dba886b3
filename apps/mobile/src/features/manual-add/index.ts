export { ManualAddScreen } from './screens/ManualAddScreen';
