import type { Tag } from '@rotorbook/domain';

import { tagSwatch, useTheme } from '@/theme';

import { Pill } from './Pill';

type TagPillProps = { tag: Pick<Tag, 'name' | 'color'> };

export function TagPill({ tag }: TagPillProps) {
  return <Pill label={tag.name} swatch={tagSwatch(tag.color, useTheme().scheme)} />;
}
