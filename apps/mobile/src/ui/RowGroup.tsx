import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { Caption } from './Caption';
import { Card } from './Card';
import { Column } from './Column';
import { SectionHeading } from './SectionHeading';

type RowGroupProps = {
  children: ReactNode;
  title?: string;
  note?: string;
  action?: Action;
  footnote?: string;
};

/** A card of `ListRow`s under an optional heading. */
export function RowGroup({ children, title, note, action, footnote }: RowGroupProps) {
  return (
    <Column gap="xs" role="group" aria-label={title}>
      {title ? <SectionHeading title={title} note={note} action={action} /> : null}
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
      <Caption>{footnote}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // Every row draws a line above itself, and this tucks the first one out of sight.
  rows: { marginTop: -1 },
});
