export { default } from './[id]';
