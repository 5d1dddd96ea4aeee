import type { ReactNode } from 'react';

import { confirmDiscard } from '@/store/confirmStore';
import { space, themed } from '@/theme';

import { Caption } from './Caption';
import { Column } from './Column';
import { Dialog } from './Dialog';
import { FormScope } from './FormScope';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { ToastSlot } from './ToastSlot';

export type SheetProps = {
  title: string;
  subtitle?: string;
  /** Leave it out where the sheet is mounted only while it is open. */
  visible?: boolean;
  /** Whether closing would lose what was entered, and so must ask first. */
  unsaved?: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the scrolling content and above the keyboard. */
  footer?: ReactNode;
};

export function Sheet({
  title,
  subtitle,
  visible = true,
  unsaved,
  onClose,
  children,
  footer,
}: SheetProps) {
  const styles = useStyles();
  if (!visible) return null;

  const close = async () => {
    if (!unsaved || (await confirmDiscard())) onClose();
  };
  return (
    <Dialog label={title} onClose={close}>
      <FormScope>
        <Row align="flex-start" style={styles.header}>
          <Column gap="none" grow style={styles.words}>
            <Text variant="heading" level={2} numberOfLines={3} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            <Caption numberOfLines={4} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Caption>
          </Column>
          <IconButton icon="close" label="Close" variant="plain" tone="secondary" onPress={close} />
        </Row>
        <FormScroll alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </FormScroll>
        <ToastSlot />
        {footer ? (
          <Column gap="xs" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </FormScope>
    </Dialog>
  );
}

const useStyles = themed(({ colors }) => ({
  header: { paddingTop: space.xs, paddingLeft: space.md, paddingRight: space.xs },
  words: { paddingVertical: 10 },
  content: { gap: space.sm, padding: space.md, paddingTop: space.xxs },
  footer: {
    padding: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
