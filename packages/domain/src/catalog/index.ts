export { describeMerge } from './merge.format';
export { mergeTargets, planMerge, type CatalogKind } from './merge.service';
