import { describeTaskMode, requirementDesignations, type TaskProgress } from '@rotorbook/domain';

import { openRequirement } from '@/features/readiness';
import { useLogbook } from '@/store/logbookStore';
import { space, themed, useTheme } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { STATUS_ICONS } from '@/ui/statusIcons';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

type TaskRowProps = { task: TaskProgress };

/** A task with each of its modes. One that is owed has no colour until its warning starts. */
export function TaskRow({ task: { title, items } }: TaskRowProps) {
  const styles = useStyles();
  const { accents } = useTheme();
  const aircraft = useLogbook((logbook) => logbook.aircraft);
  const opened = (items.find(({ standing }) => standing !== 'met') ?? items[0])?.requirement;
  if (!opened) return null;

  const notes = [
    requirementDesignations(opened, { aircraft }).join('/'),
    opened.span === 'half_year' && 'Semiannual',
    opened.issuedBy?.unitName,
  ];
  return (
    <Tappable
      aria-label={`${title}: ${items.map(describeTaskMode).join(', ')}`}
      onPress={() => openRequirement(opened.id)}
      style={styles.row}
    >
      <Text weight="semibold">{title}</Text>
      <Row gap="xxs" wrap>
        {items.map((item) => {
          const hasColour = item.status !== 'green' || item.standing === 'met';
          return (
            <Pill
              key={item.requirement.id}
              label={describeTaskMode(item)}
              {...(hasColour && { icon: STATUS_ICONS[item.status], swatch: accents[item.status] })}
            />
          );
        })}
        <Caption style={styles.notes}>{notes.filter(Boolean).join(' · ')}</Caption>
      </Row>
    </Tappable>
  );
}

const useStyles = themed(({ colors }) => ({
  row: {
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -3,
  },
  notes: { marginLeft: space.xxs },
}));
