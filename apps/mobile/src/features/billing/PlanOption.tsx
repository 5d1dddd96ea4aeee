import { PLAN_LABELS, PLAN_UNITS, type Plan } from '@rotorbook/domain';

import { corners, space, themed, useTheme } from '@/theme';
import { Caption } from '@/ui/Caption';
import { CheckMark } from '@/ui/CheckMark';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

type PlanOptionProps = {
  plan: Plan;
  savingPercent: number | null;
  chosen: boolean;
  onPress: () => void;
};

export function PlanOption({ plan, savingPercent, chosen, onPress }: PlanOptionProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.option, chosen && styles.chosen]}
    >
      <CheckMark checked={chosen} shape="round" />
      <Row grow wrap justify="space-between">
        <Row wrap>
          <Text variant="heading">{PLAN_LABELS[plan.period]}</Text>
          {savingPercent !== null && (
            <Pill
              label={`Save ${savingPercent}%`}
              swatch={{ text: colors.onAction, tint: colors.actionFill }}
            />
          )}
        </Row>
        <Row gap="xxs" align="baseline" wrap>
          <Text variant="heading" tabular>
            {plan.localizedPrice}
          </Text>
          <Caption>a {PLAN_UNITS[plan.period]}</Caption>
        </Row>
      </Row>
    </Tappable>
  );
}

const useStyles = themed(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 64,
    padding: space.sm,
    borderWidth: 2,
    borderColor: colors.hairline,
    borderRadius: corners.control,
  },
  chosen: { backgroundColor: colors.actionTint, borderColor: colors.actionText },
}));
