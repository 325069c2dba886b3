export { HeardAlbums } from './components/HeardAlbums';
export { QueueOfferProvider, useQueueOffer } from './components/QueueOffer';
export { RateSheet } from './components/RateSheet';
export { useLogChanged, useMyLog } from './hooks/useMyLog';
