export { OwnedCopies } from './components/OwnedCopies';
export { OwnItSheet } from './components/OwnItSheet';
export { Shelf } from './components/Shelf';
export { OwnedItemScreen } from './screens/OwnedItemScreen';
export { SaleReportScreen } from './screens/SaleReportScreen';
