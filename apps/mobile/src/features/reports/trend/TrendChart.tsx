import { formatHours, layOutTrend, type Trend, type TrendBar } from '@rotorbook/domain';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { corners, space, themed, typeScale } from '@/theme';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { TrendBars } from './TrendBars';

const PLOT_HEIGHT = 148;
const PHONE_PLOT_WIDTH = 296;
const AXIS_WIDTH = 30;
const LABEL_WIDTH = 34;

type TrendChartProps = {
  trend: Trend;
  selected?: TrendBar;
  onSelect: (bar: TrendBar) => void;
};

/** The axes are ordinary text beside the drawing, so that they follow the user's text size. */
export function TrendChart({ trend, selected, onSelect }: TrendChartProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(PHONE_PLOT_WIDTH);
  const plot = { width, height: PLOT_HEIGHT * Math.max(1, fontScale * 0.7) };
  const labelWidth = LABEL_WIDTH * fontScale;
  const lineHeight = typeScale.badge.lineHeight * fontScale;
  const layout = layOutTrend(trend, plot, labelWidth);
  const axisText = { variant: 'badge', weight: 'regular', tone: 'secondary' } as const;

  return (
    <View
      style={[
        styles.chart,
        {
          paddingTop: lineHeight / 2,
          paddingBottom: (trend.unit === 'month' ? 2 : 1) * lineHeight,
        },
      ]}
    >
      <View aria-hidden style={{ width: AXIS_WIDTH * fontScale }}>
        {layout.gridlines.map(({ y, label }) => (
          <Text key={label} {...axisText} style={[styles.tick, { top: y - lineHeight / 2 }]}>
            {label}
          </Text>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={`Hours by ${trend.unit}`}
        style={[styles.plot, { height: plot.height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {layout.columns.map(({ bar }) => (
          <Tappable
            key={bar.title}
            role="radio"
            aria-checked={bar === selected}
            aria-label={`${bar.title}: ${formatHours(bar.tenths)} hours`}
            onPress={() => onSelect(bar)}
            style={[styles.slot, bar === selected && styles.selected]}
          />
        ))}
        <View aria-hidden style={styles.drawing}>
          <TrendBars layout={layout} plot={plot} />
          {layout.columns
            .filter(({ label }) => label)
            .map(({ bar, centre, label, year }) => (
              <Text
                key={bar.title}
                {...axisText}
                style={[styles.label, { left: centre - labelWidth, width: 2 * labelWidth }]}
              >
                {year ? `${label}\n${year}` : label}
              </Text>
            ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  chart: { flexDirection: 'row', marginBottom: space.xxs },
  tick: { position: 'absolute', right: 6 },
  plot: { flex: 1, flexDirection: 'row' },
  slot: { flex: 1, marginTop: -space.xxs, borderRadius: corners.badge / 2 },
  selected: { backgroundColor: colors.hairline },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute', top: '100%', marginTop: space.xxs, textAlign: 'center' },
}));
