import { View } from 'react-native';

import { palettes, themed } from '@/theme';

import { RotorDisc } from './RotorDisc';

type BrandMarkProps = { size?: number };

export function BrandMark({ size = 72 }: BrandMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}>
      <RotorDisc size={size * 0.75} color={palettes.light.onHero} />
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.hero },
}));
