export { formatDaysAgo } from './tag.format';
export { findTagNamed, tagKey } from './tag.service';
export { requirementsNeedingTag, tagUsage, type TagUsage } from './tag.usage';
export {
  tagFieldsSchema,
  tagFormSchema,
  tagSchema,
  type Tag,
  type TagFields,
} from './tag.validation';
