export { planBulkEdit } from './bulkEdit.service';
export { bulkChangeSchema, type BulkDraft, type BulkField } from './bulkEdit.validation';
