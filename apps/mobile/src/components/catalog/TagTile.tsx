import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { tagSwatch, useTheme } from '@/theme';

type TagTileProps = { color: string };

/** Leads a tag's row, in the tag's own colour. */
export function TagTile({ color }: TagTileProps) {
  const { text, tint } = tagSwatch(color, useTheme().scheme);
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon name="pricetag-outline" size={18} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
});
