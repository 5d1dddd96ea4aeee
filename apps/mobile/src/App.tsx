export { Routes as App } from './shell/Routes';
