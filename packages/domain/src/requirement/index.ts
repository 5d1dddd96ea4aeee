export { periodBefore, periodOf } from './period.service';
export * from './requirement.format';
export * from './requirement.service';
export * from './requirement.templates';
export * from './requirement.types';
export * from './requirement.validation';
