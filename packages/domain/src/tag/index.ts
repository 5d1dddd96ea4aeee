export * from './tag.format';
export * from './tag.service';
export * from './tag.usage';
export * from './tag.validation';
