import { StyleSheet, View } from 'react-native';

import { useTheme, type Accent, type Swatch } from '@/theme';

import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; accent?: Accent | Swatch; size?: number };

/** An icon on a tinted square. */
export function IconTile({ icon, accent = 'action', size = 34 }: IconTileProps) {
  const { accents } = useTheme();
  const { tint, text } = typeof accent === 'string' ? accents[accent] : accent;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} size={2 * Math.round(size * 0.27)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
