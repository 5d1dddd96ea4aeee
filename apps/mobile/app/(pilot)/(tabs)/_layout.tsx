import { PastDueNotice } from '@/features/billing';
import { SyncBanner } from '@/features/sync';
import { NewVersionNotice } from '@/features/update';
import { UnsavedFormNotice } from '@/shell/forms/UnsavedFormNotice';
import { TabNavigator } from '@/shell/TabNavigator';
import { TABS } from '@/shell/tabs';

const banners = (
  <>
    <SyncBanner />
    <PastDueNotice />
    <UnsavedFormNotice />
    <NewVersionNotice />
  </>
);

export default function TabsLayout() {
  return (
    <TabNavigator banners={banners}>
      {TABS.map(({ name }) => (
        <TabNavigator.Screen key={name} name={name} />
      ))}
    </TabNavigator>
  );
}
