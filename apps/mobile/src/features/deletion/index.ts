export { useExport } from './hooks/useExport';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { FarewellScreen } from './screens/FarewellScreen';
export { FinishDeletingScreen } from './screens/FinishDeletingScreen';
