import { View } from 'react-native';

import { corners, themed, useTheme, type StatusColor } from '@/theme';

type MeterProps = {
  /** What a screen reader calls it. */
  label: string;
  /** From 0 to 100. More fills the bar. */
  percent: number;
  /** Where an even pace would be by now, from 0 to 100. */
  pacePercent?: number;
  /** Blue without one. */
  status?: StatusColor;
};

const clamp = (percent: number) => Math.min(100, Math.max(0, percent));

export function Meter({ label, percent, pacePercent, status }: MeterProps) {
  const styles = useStyles();
  const { statusFill, tones } = useTheme();
  const backgroundColor = status ? statusFill[status] : tones.action;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(clamp(percent))}
      style={styles.track}
    >
      <View style={[styles.fill, { backgroundColor, width: `${clamp(percent)}%` }]} />
      {pacePercent !== undefined && (
        <View style={[styles.pace, { left: `${clamp(pacePercent)}%` }]} />
      )}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  track: { height: 8, backgroundColor: colors.hairline, borderRadius: corners.pill },
  fill: { height: 8, borderRadius: corners.pill },
  pace: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 14,
    marginLeft: -1,
    backgroundColor: colors.text,
    borderRadius: 1,
  },
}));
