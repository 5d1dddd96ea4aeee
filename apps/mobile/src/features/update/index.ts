export { NewVersionNotice } from './NewVersionNotice';
