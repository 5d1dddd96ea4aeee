import { requirementShortName, type AssessedRequirement } from '@rotorbook/domain';
import { usePathname } from 'expo-router';
import { View } from 'react-native';

import { themed } from '@/theme';
import { ListRow } from '@/ui/ListRow';
import { StatusBadge } from '@/ui/StatusBadge';

import { useOpenRequirement } from './useOpenRequirement';

type RequirementRowProps = { item: AssessedRequirement };

export function RequirementRow({
  item: { requirement, title, status, badge, advice },
}: RequirementRowProps) {
  const styles = useStyles();
  const openRequirement = useOpenRequirement();
  const isOpen = usePathname().startsWith(`/requirement/${requirement.id}`);
  return (
    <View style={isOpen && styles.open}>
      <ListRow
        aria-label={`${title}: ${badge}. ${advice}`}
        title={requirementShortName(requirement)}
        subtitle={advice}
        trailing={<StatusBadge status={status} label={badge} />}
        onPress={() => openRequirement(requirement.id)}
      />
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  open: { backgroundColor: colors.actionTint },
}));
