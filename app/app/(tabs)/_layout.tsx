import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { PushReceiver } from '@/components/alerts/PushReceiver';
import { TabBar } from '@/components/shell/TabBar';
import { TabsContext } from '@/components/ui';
import { useProfiles } from '@/hooks';

export default function TabsLayout(): ReactElement {
  const accountName = useProfiles().find(({ relation }) => relation === 'self')?.name ?? '';
  return (
    <TabsContext value={{ accountName }}>
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />
      <PushReceiver />
    </TabsContext>
  );
}
