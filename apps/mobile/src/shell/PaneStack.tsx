import { withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import { useDeferredValue, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { themed } from '@/theme';
import { inertProps } from '@/ui/inertProps';
import { SlideIn } from '@/ui/SlideIn';
import { useLayerFocus, type FirstFocus } from '@/ui/useLayerFocus';
import { PaneWidthContext } from '@/ui/usePane';

import { paneRouter } from './paneRouter';
import { OpenIdContext, ScreenOpenContext, usePaneLayout } from './usePaneLayout';

type PaneNavigatorProps = { id?: string; initialRouteName?: string; children: ReactNode };

function PaneNavigator({ id, ...options }: PaneNavigatorProps) {
  const styles = useStyles();
  const { wide, screenWidth } = usePaneLayout();
  const { state, descriptors, NavigationContent } = useNavigationBuilder(paneRouter, {
    id,
    ...options,
  });
  const [tabs, ...screens] = state.routes;
  const top = screens.at(-1);
  const beside = wide && top !== undefined;
  const openId = beside ? (top.params as { id?: string } | undefined)?.id : undefined;

  return (
    <NavigationContent>
      <Pane
        firstFocus="nowhere"
        onTop={!top}
        covered={!wide && top !== undefined}
        style={{ left: 0, right: beside ? screenWidth : 0 }}
      >
        <ScreenOpenContext value={beside}>
          <OpenIdContext value={openId}>{tabs && descriptors[tabs.key]?.render()}</OpenIdContext>
        </ScreenOpenContext>
      </Pane>
      <PaneWidthContext value={screenWidth}>
        {screens.map((screen) => (
          <Pane
            key={screen.key}
            role="main"
            firstFocus="layer"
            onTop={screen === top}
            covered={screen !== top}
            style={[styles.screen, wide && styles.beside, { width: screenWidth }]}
          >
            <SlideIn style={styles.fill}>{descriptors[screen.key]?.render()}</SlideIn>
          </Pane>
        ))}
      </PaneWidthContext>
    </NavigationContent>
  );
}

/**
 * A stack whose screens stand beside the tabs in a wide window, which a native stack cannot do,
 * and cover them in a narrow one. The tree is the same at any width, so no resize remounts a form.
 */
export const PaneStack = withLayoutContext(PaneNavigator);

type PaneProps = ViewProps & { firstFocus: FirstFocus; onTop: boolean; covered: boolean };

/** A covered pane stays laid out, so that a long list keeps its place. */
function Pane({ firstFocus, onTop, covered, style, ...rest }: PaneProps) {
  const styles = useStyles();
  const ref = useLayerFocus(onTop, firstFocus);
  // A browser restyles all that turns inert, which can wait until the new screen is on its way.
  const inert = useDeferredValue(covered) && covered;
  return (
    <View
      ref={ref}
      {...inertProps(inert)}
      aria-hidden={covered}
      {...rest}
      style={[styles.pane, style]}
    />
  );
}

const useStyles = themed(({ colors }) => ({
  pane: { position: 'absolute', top: 0, bottom: 0, outlineWidth: 0 },
  screen: { right: 0, backgroundColor: colors.page },
  beside: { borderLeftWidth: 1, borderColor: colors.hairline },
  fill: { flex: 1 },
}));
