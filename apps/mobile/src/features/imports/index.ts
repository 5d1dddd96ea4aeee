export { CompareScreen } from './compare/CompareScreen';
export { ImportScreen } from './ImportScreen';
