import { TabRouter, withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '@/ui/usePane';

import { TabBar } from './TabBar';
import { TabFrame } from './TabFrame';
import { TABS } from './tabs';
import { TabScene } from './TabScene';
import { useDrawAhead } from './useDrawAhead';

type TabPagesProps = { id?: string; banners: ReactNode; children: ReactNode };

function TabPages({ id, banners, children }: TabPagesProps) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    id,
    children,
    backBehavior: 'history',
  });
  const wide = useIsWide();
  const drawAhead = useDrawAhead(300);
  const [visited, setVisited] = useState([state.index]);
  if (!visited.includes(state.index)) setVisited([...visited, state.index]);
  const isDrawn = (index: number) =>
    visited.includes(index) || (drawAhead && TABS[index]?.drawnAhead);
  const bar = <TabBar state={state} navigation={navigation} />;

  return (
    <NavigationContent>
      <View style={[styles.fill, wide && styles.wide]}>
        {wide && bar}
        <TabFrame banners={banners}>
          {state.routes.map(
            ({ key }, index) =>
              isDrawn(index) && (
                <TabScene
                  key={key}
                  showing={index === state.index}
                  opened={visited.includes(index)}
                >
                  {descriptors[key]?.render()}
                </TabScene>
              ),
          )}
        </TabFrame>
        {!wide && bar}
      </View>
    </NavigationContent>
  );
}

/** The router's tabs without their stock view, whose header and animation code slow the start. */
export const TabNavigator = withLayoutContext(TabPages);

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  wide: { flexDirection: 'row' },
});
