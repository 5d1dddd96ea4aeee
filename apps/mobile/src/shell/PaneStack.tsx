import { withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import { paneRouter } from './paneRouter';
import { Panes } from './Panes';

type PaneNavigatorProps = { id?: string; initialRouteName?: string; children: ReactNode };

function PaneNavigator({ id, ...options }: PaneNavigatorProps) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(paneRouter, {
    id,
    ...options,
  });
  const [tabs, ...screens] = state.routes.map(({ key }) => ({
    key,
    screen: descriptors[key]?.render(),
  }));
  return (
    <NavigationContent>
      <Panes tabs={tabs?.screen} screens={screens} />
    </NavigationContent>
  );
}

/** The signed-in app's navigator. A native stack cannot keep two screens in use at once. */
export const PaneStack = withLayoutContext(PaneNavigator);
