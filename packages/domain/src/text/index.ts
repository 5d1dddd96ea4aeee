export * from './text.format';
export * from './text.service';
export * from './text.validation';
