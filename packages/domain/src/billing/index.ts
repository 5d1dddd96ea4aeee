export * from './billing.format';
export * from './billing.service';
export * from './billing.validation';
