export { TaskTicks } from './TaskTicks';
