import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsDialogOpen } from '@/store/dialogStore';
import { space, themed, useTheme } from '@/theme';

import { FormScrollContext } from '../FormScope';
import { ROOM_UNDER_FIELD } from '../FormScroll';
import { inertProps } from '../inertProps';
import { PaneWidthContext } from '../usePane';
import { DIALOG_MAX_WIDTH } from './DialogPanel';

export type SheetFrameProps = {
  label: string;
  /** Whether `onClose` may be answered by staying open. */
  asksFirst: boolean;
  onClose: () => void;
  header: ReactNode;
  footer: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The system's own sheet, shown for as long as this is mounted. It makes room for the keyboard. */
export function SheetFrame({
  label,
  asksFirst,
  onClose,
  header,
  footer,
  contentStyle,
  children,
}: SheetFrameProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const width = Math.min(DIALOG_MAX_WIDTH, useWindowDimensions().width);
  const underQuestion = inertProps(useIsDialogOpen());
  const sheet = useRef<TrueSheet>(null);
  const scroll = useRef<ScrollView>(null);
  const dismissed = useRef(false);

  useLayoutEffect(() => {
    const shown = sheet.current;
    Keyboard.dismiss();
    return () => {
      // iOS leaves an unmounted sheet on the screen. Android removes it, and may refuse this.
      if (!dismissed.current) shown?.dismiss().catch(() => undefined);
    };
  }, []);

  return (
    <PaneWidthContext value={width}>
      <TrueSheet
        ref={sheet}
        detents={['auto']}
        initialDetentIndex={0}
        presentation="form"
        maxContentWidth={DIALOG_MAX_WIDTH}
        backgroundColor={colors.card}
        backgroundStyle={styles.card}
        accessibilityOptions={{ paneTitle: label }}
        dismissible={!asksFirst}
        onDismissAttempt={onClose}
        onDidDismiss={() => {
          dismissed.current = true;
          onClose();
        }}
        header={<View {...underQuestion}>{header}</View>}
        headerStyle={styles.underGrabber}
        footer={<View {...underQuestion}>{footer}</View>}
        // Only a footer that floats rises with the keyboard. The content is inset to clear it.
        footerOptions={{ position: 'absolute' }}
        footerStyle={styles.card}
        scrollableRef={scroll}
        scrollableOptions={{ keyboardScrollOffset: ROOM_UNDER_FIELD }}
      >
        <ScrollView
          ref={scroll}
          {...underQuestion}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          <FormScrollContext value={scroll}>{children}</FormScrollContext>
        </ScrollView>
      </TrueSheet>
    </PaneWidthContext>
  );
}

const useStyles = themed(({ colors }) => ({
  card: { backgroundColor: colors.card },
  underGrabber: { paddingTop: space.xs },
}));
