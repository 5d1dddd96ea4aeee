export { AviatorView } from './AviatorView';
