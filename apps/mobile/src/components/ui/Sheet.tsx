import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { PaneWidthContext } from '@/hooks/usePane';
import { space, themed } from '@/theme';

import { Caption } from './Caption';
import { Column } from './Column';
import { Dialog, DIALOG_WIDTH } from './Dialog';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Overlays } from './Overlays';
import { Row } from './Row';
import { Text } from './Text';

export type SheetProps = {
  title: string;
  subtitle?: string;
  /** Leave it out where the sheet is mounted only while it is open. */
  visible?: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the scrolling content and above the keyboard. */
  footer?: ReactNode;
};

export function Sheet({ title, subtitle, visible = true, onClose, children, footer }: SheetProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  if (!visible) return null;
  return (
    <Dialog label={title} onClose={onClose} overlay={<Overlays />}>
      <PaneWidthContext value={Math.min(width, DIALOG_WIDTH)}>
        <Row align="flex-start" style={styles.header}>
          <Column gap="none" grow style={styles.words}>
            <Text variant="heading" level={2}>
              {title}
            </Text>
            <Caption>{subtitle}</Caption>
          </Column>
          <IconButton
            icon="close"
            label="Close"
            variant="plain"
            tone="secondary"
            onPress={onClose}
          />
        </Row>
        <FormScroll alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </FormScroll>
        {footer ? (
          <Column gap="xs" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </PaneWidthContext>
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
