import { StyleSheet } from 'react-native';

import { corners, space, TOUCH_TARGET } from '@/theme';

import { Row } from './Row';
import { Stat } from './Stat';
import { Tappable } from './Tappable';

type HeroFigure = { label: string; value: string; disabled?: boolean; onPress: () => void };

/** The small figures under a hero's large one, each of which opens something. */
export function HeroFigures({ figures }: { figures: readonly HeroFigure[] }) {
  return (
    <Row gap="none" wrap style={styles.figures}>
      {figures.map(({ label, value, ...press }) => (
        <Tappable key={label} {...press} style={styles.figure}>
          <Stat label={label} value={value} size="small" />
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: 480, margin: -space.xxs },
  figure: { flexGrow: 1, minHeight: TOUCH_TARGET, padding: space.xxs, borderRadius: corners.badge },
});
