import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ScriptsScreen } from '@/screens/scripts/ScriptsScreen';
import { ServersScreen } from '@/screens/servers/ServersScreen';

import { MoreNavigator } from './MoreNavigator';
import { navigatorOptions } from './navigatorOptions';
import { ReferenceNavigator } from './ReferenceNavigator';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator {...navigatorOptions} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Servers" component={ServersScreen} />
      <Tabs.Screen name="Scripts" component={ScriptsScreen} />
      <Tabs.Screen name="Reference" component={ReferenceNavigator} />
      <Tabs.Screen name="More" component={MoreNavigator} />
    </Tabs.Navigator>
  );
}
