export { Queue } from './components/Queue';
