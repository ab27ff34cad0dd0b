import { mdiAccountOutline, mdiBookmarkOutline, mdiMapOutline, mdiTicketOutline } from '@mdi/js';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/screen/TabBar';

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const tabs = [
    { name: 'index', label: t('common.tabs.plan'), icon: mdiMapOutline },
    { name: 'trips', label: t('common.tabs.trips'), icon: mdiTicketOutline },
    { name: 'saved', label: t('common.tabs.saved'), icon: mdiBookmarkOutline },
    { name: 'account', label: t('common.tabs.account'), icon: mdiAccountOutline },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar tabs={tabs} current={state.routes[state.index].name} onSelect={(name) => navigation.navigate(name)} />
      )}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
