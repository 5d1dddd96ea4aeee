import { useContext, useLayoutEffect, type ReactNode } from 'react';

import { confirmDiscard } from '@/store/confirmStore';
import { dismissToast } from '@/store/toastStore';
import { AppThemeContext, space, ThemeContext, themed } from '@/theme';

import { Caption } from './Caption';
import { Column } from './Column';
import { SheetFrame } from './dialog/SheetFrame';
import { FormScope } from './FormScope';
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

export function Sheet({ visible = true, ...sheet }: SheetProps) {
  // A sheet that is opened from a navy card does not take its colours.
  const theme = useContext(AppThemeContext);
  if (!visible) return null;
  return (
    <ThemeContext value={theme}>
      <FormScope>
        <OpenSheet {...sheet} />
      </FormScope>
    </ThemeContext>
  );
}

function OpenSheet({ title, subtitle, unsaved = false, onClose, children, footer }: SheetProps) {
  const styles = useStyles();
  // An earlier toast would read as part of this sheet.
  useLayoutEffect(() => dismissToast(), []);

  const close = async () => {
    if (!unsaved || (await confirmDiscard())) onClose();
  };
  return (
    <SheetFrame
      label={title}
      asksFirst={unsaved}
      onClose={close}
      contentStyle={styles.content}
      header={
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
      }
      footer={
        <>
          <ToastSlot />
          {footer ? (
            <Column gap="xs" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </>
      }
    >
      {children}
    </SheetFrame>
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
