import { IconTile } from '@/components/ui/IconTile';
import { tagSwatch, useTheme } from '@/theme';

type TagTileProps = { color: string };

/** Leads a tag's row, in the tag's own colour. */
export function TagTile({ color }: TagTileProps) {
  return <IconTile icon="pricetag-outline" accent={tagSwatch(color, useTheme().scheme)} />;
}
