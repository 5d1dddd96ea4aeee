export { AllUnitsView } from './AllUnitsView';
