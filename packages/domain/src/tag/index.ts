export * from './tag.service';
export * from './tag.validation';
