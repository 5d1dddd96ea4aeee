import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corners, space } from '@/theme';

import { Caption } from './Caption';
import { Card } from './Card';
import { Column } from './Column';
import { Folded } from './Folded';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type FoldAwayProps = {
  title: string;
  /** Says what is inside while it is folded. */
  summary?: string;
  startsOpen?: boolean;
  /** Opens it, as when a field inside has an error. */
  forceOpen?: boolean;
  /** As for `Folded`. */
  valid?: boolean;
  children: ReactNode;
};

/** A card that keeps rare options out of the way. */
export function FoldAway({
  title,
  summary,
  startsOpen = false,
  forceOpen,
  valid,
  children,
}: FoldAwayProps) {
  const [open, setOpen] = useState(startsOpen);
  if (forceOpen && !open) setOpen(true);
  return (
    <Card style={styles.card}>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <Column gap="none" grow>
          <Text weight="semibold">{title}</Text>
          {!open && <Caption>{summary}</Caption>}
        </Column>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
      </Tappable>
      <Folded open={open} valid={valid} onOpen={() => setOpen(true)} style={styles.body}>
        {children}
      </Folded>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: corners.card,
  },
  body: { padding: space.md, paddingTop: space.xxs },
});
