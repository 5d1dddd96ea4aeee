export { FirstRunCard } from './FirstRunCard';
export { StarterRequirementsForm } from './StarterRequirementsForm';
