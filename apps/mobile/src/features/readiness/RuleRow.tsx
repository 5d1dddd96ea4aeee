import { ruleShortName, type AssessedRule } from '@rotorbook/domain';
import { usePathname } from 'expo-router';
import { View } from 'react-native';

import { themed } from '@/theme';
import { ListRow } from '@/ui/ListRow';
import { StatusBadge } from '@/ui/StatusBadge';

import { useOpenRule } from './useOpenRule';

type RuleRowProps = { item: AssessedRule };

export function RuleRow({ item: { rule, title, status, badge, advice } }: RuleRowProps) {
  const styles = useStyles();
  const openRule = useOpenRule();
  const isOpen = usePathname().startsWith(`/requirement/${rule.id}`);
  return (
    <View style={isOpen && styles.open}>
      <ListRow
        aria-label={`${title}: ${badge}. ${advice}`}
        title={ruleShortName(rule)}
        subtitle={advice}
        trailing={<StatusBadge status={status} label={badge} />}
        onPress={() => openRule(rule.id)}
      />
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  open: { backgroundColor: colors.actionTint },
}));
