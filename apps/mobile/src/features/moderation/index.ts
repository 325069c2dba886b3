export { ReportButton } from './components/ReportButton';
export { ModerationScreen } from './screens/ModerationScreen';
