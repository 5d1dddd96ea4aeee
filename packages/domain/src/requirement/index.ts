export { periodBefore, periodOf } from './period.service';
export * from './requirement.format';
export * from './requirement.service';
export * from './requirement.templates';
export * from './requirement.types';
export * from './requirement.validation';
export * from './ruleDraft.service';
export * from './ruleDraft.validation';
