import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { corners, elevation, space, ThemeContext, themed, themes } from '@/theme';

import type { Action } from './action';
import { HeroBand } from './HeroBand';
import { RotorDisc } from './RotorDisc';
import { Row } from './Row';
import { Text } from './Text';

type HeroProps = ViewProps & {
  eyebrow?: string;
  /** Stands across from the eyebrow. */
  corner?: ReactNode;
  /** The big number, and the words that follow it. */
  figure?: string;
  unit?: string;
  /** The band along the foot. */
  actions?: readonly Action[];
};

/** The navy card that leads a tab. Whatever stands in it takes colours that read on navy. */
export function Hero({
  eyebrow,
  corner,
  figure,
  unit,
  actions,
  children,
  style,
  ...rest
}: HeroProps) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.hero, style]}>
      <ThemeContext value={themes.navy}>
        <RotorDisc size={204} color="rgba(255, 255, 255, 0.1)" style={styles.rotor} />
        <View style={styles.body}>
          {eyebrow ? (
            <Row justify="space-between" wrap>
              <View style={styles.eyebrow}>
                <Text variant="badge">{eyebrow}</Text>
              </View>
              {corner}
            </Row>
          ) : null}
          {figure ? (
            <View style={styles.figure}>
              <Text variant="figure">{figure}</Text>
              {unit ? (
                <Text tone="secondary" weight="semibold">
                  {unit}
                </Text>
              ) : null}
            </View>
          ) : null}
          {children}
        </View>
        {actions && <HeroBand actions={actions} />}
      </ThemeContext>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  hero: {
    overflow: 'hidden',
    backgroundColor: colors.hero,
    borderRadius: corners.hero,
    boxShadow: elevation.hero,
  },
  rotor: { position: 'absolute', top: -60, right: -48 },
  body: { flexGrow: 1, gap: space.sm, padding: space.md },
  eyebrow: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xxs,
    backgroundColor: colors.onHeroWell,
    borderRadius: corners.pill,
  },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs,
    marginVertical: -2,
  },
}));
