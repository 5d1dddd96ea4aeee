export * from './sync.types';
