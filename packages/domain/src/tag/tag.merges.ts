import type { FieldMerges } from '../record/record.validation';
import type { TagFields } from './tag.validation';

export const TAG_MERGES: FieldMerges<TagFields> = {
  name: 'alone',
  color: 'alone',
  archived: 'alone',
};
