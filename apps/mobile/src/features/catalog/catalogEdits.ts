import {
  type Aircraft,
  type Day,
  requirementFromTemplate,
  type Tag,
  type TemplateId,
} from '@rotorbook/domain';

import type { Edit } from '@/store/logbookActions';

export type CatalogItem = { kind: 'aircraft'; fields: Aircraft } | { kind: 'tag'; fields: Tag };

export function nameOfItem(item: CatalogItem): string {
  return item.kind === 'aircraft' ? item.fields.designation : item.fields.name;
}

export function withArchived<Item extends CatalogItem>(item: Item, archived: boolean): Item {
  return { ...item, fields: { ...item.fields, archived } };
}

export function currencyEdits(
  aircraftId: string,
  templates: readonly TemplateId[],
  today: Day,
): Edit[] {
  return templates.map((id) => ({
    kind: 'requirement',
    fields: requirementFromTemplate(id, { today, birthMonth: null }, { aircraftIds: [aircraftId] }),
  }));
}
