import { Tabs } from 'expo-router/js-tabs';

import { PastDueNotice } from '@/features/billing';
import { SyncBanner } from '@/features/sync';
import { NewVersionNotice } from '@/features/update';
import { UnsavedFormNotice } from '@/shell/forms/UnsavedFormNotice';
import { TabBar } from '@/shell/TabBar';
import { TABS } from '@/shell/tabs';
import { TabScene } from '@/shell/TabScene';
import { useIsWide } from '@/ui/usePane';

const banners = (
  <>
    <SyncBanner />
    <PastDueNotice />
    <UnsavedFormNotice />
    <NewVersionNotice />
  </>
);

export default function TabsLayout() {
  const wide = useIsWide();
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene banners={banners}>{children}</TabScene>}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
