export * from './condition.service';
