export * from './account.validation';
export * from './signIn.format';
