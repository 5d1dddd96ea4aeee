export * from '@rotorbook/theme';
export * from './font';
export * from './theme';
