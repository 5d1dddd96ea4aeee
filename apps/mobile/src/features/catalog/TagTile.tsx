import { tagSwatch, useTheme } from '@/theme';
import { IconTile } from '@/ui/IconTile';

type TagTileProps = { color: string };

/** Leads a tag's row, in the tag's own colour. */
export function TagTile({ color }: TagTileProps) {
  return <IconTile icon="pricetag-outline" accent={tagSwatch(color, useTheme().scheme)} />;
}
