export { SpeedrateScreen } from './screens/SpeedrateScreen';
