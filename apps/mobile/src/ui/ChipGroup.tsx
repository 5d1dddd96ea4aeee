import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TOUCH_TARGET } from '@/theme';

import { Caption } from './Caption';
import { Column } from './Column';
import { Field, type FieldWords } from './Field';
import { FieldError } from './FieldError';
import { Row } from './Row';
import { usePaneWidth } from './usePane';

const INLINE_FROM = 340;
const LABEL_WIDTH = 52;

type ChipGroupProps = FieldWords & {
  children: ReactNode;
  /** Puts a short label before the chips where there is room, and shows no hint. */
  inline?: boolean;
};

/** Whether an `inline` group has the room to put its label before its chips. */
export function useChipLabelInline(): boolean {
  const { fontScale } = useWindowDimensions();
  return usePaneWidth() >= INLINE_FROM * fontScale;
}

export function ChipGroup({ children, inline, ...words }: ChipGroupProps) {
  const { fontScale } = useWindowDimensions();
  const hasRoom = useChipLabelInline();
  const chips = (
    <View role="group" aria-label={words.label} style={styles.chips}>
      {children}
    </View>
  );
  if (!inline || !hasRoom) return <Field {...words}>{chips}</Field>;
  return (
    <Row gap="xxs" align="flex-start">
      <View style={[styles.label, { minWidth: LABEL_WIDTH * fontScale }]}>
        <Caption>{words.label}</Caption>
      </View>
      <Column gap="xxs" grow>
        {chips}
        <FieldError message={words.error} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  label: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
