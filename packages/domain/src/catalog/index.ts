export { describeMerge } from './merge.format';
export { mergeTargets, planMerge, type CatalogKind, type MergePlan } from './merge.service';
