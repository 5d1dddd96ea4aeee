import {
  atpProgress,
  formatCivil,
  formatCount,
  formatHours,
  percentOf,
  type AtpLine,
  type AtpProgress,
  type CivilSummary,
} from '@rotorbook/domain';
import { StyleSheet, View } from 'react-native';

import { corners, space, TOUCH_TARGET } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Grid } from '@/ui/Grid';
import { Meter } from '@/ui/Meter';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { FigureButton } from './FigureButton';

/** Hours toward each airline transport pilot certificate. It never says that a pilot qualifies. */
export function AtpCards({ civil }: { civil: CivilSummary }) {
  return (
    <>
      <Grid columns={3} minCellWidth={300}>
        {atpProgress(civil).map((progress) => (
          <AtpCard key={progress.rule} {...progress} />
        ))}
      </Grid>
      <Caption>
        Hours only, with no simulator time. A certificate has other conditions too, so check the
        current rule.
      </Caption>
    </>
  );
}

function AtpCard({ title, rule, crossCountry, lines }: AtpProgress) {
  const short = lines.filter(({ missing }) => missing > 0);
  const reached = lines.filter(({ missing }) => missing === 0);
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Caption>{`${rule} · ${reached.length} of ${lines.length} figures reached`}</Caption>
      </View>
      {[...short, ...reached].map((line) => (
        <AtpRow key={line.label} line={line} />
      ))}
      <Caption>Cross-country here means {crossCountry}. This is what you logged as that.</Caption>
    </Card>
  );
}

function AtpRow({ line }: { line: AtpLine }) {
  const { label, value, required, missing, incomplete } = line;
  const toGo = `${incomplete ? 'Up to ' : ''}${formatHours(missing)} to go`;
  const state = missing > 0 ? toGo : 'Reached';
  const target = `of ${formatCount(required / 10)}`;
  return (
    <FigureButton cell={line} spoken={`${target}, ${state}`} style={styles.row}>
      <Row justify="space-between">
        <Text weight="semibold">{label}</Text>
        <Caption
          weight={missing > 0 ? 'bold' : 'regular'}
          tone={missing > 0 ? 'primary' : 'secondary'}
          style={styles.state}
        >
          {state}
        </Caption>
      </Row>
      <View aria-hidden>
        <Meter label={label} percent={percentOf(value, required)} />
      </View>
      <Caption tabular>{`${formatCivil(line)} ${target}`}</Caption>
    </FigureButton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: {
    gap: space.xxs,
    minHeight: TOUCH_TARGET,
    margin: -space.xxs,
    padding: space.xxs,
    borderRadius: corners.badge,
  },
  state: { flexShrink: 0, maxWidth: '50%' },
});
