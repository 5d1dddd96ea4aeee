export { FirstRunCard } from './FirstRunCard';
export { StarterRulesForm } from './StarterRulesForm';
