export { SetsView } from './SetsView';
