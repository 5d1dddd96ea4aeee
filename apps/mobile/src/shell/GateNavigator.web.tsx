import { StackRouter, withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

function TopScreen({ id, children }: { id?: string; children: ReactNode }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, {
    id,
    children,
  });
  const top = state.routes.at(-1);
  return <NavigationContent>{top && descriptors[top.key]?.render()}</NavigationContent>;
}

/** The stock stack's web view would load header and animation code before the first screen. */
export const GateNavigator = withLayoutContext(TopScreen);
