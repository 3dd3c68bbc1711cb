import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ConsoleScreen } from '@/screens/console/ConsoleScreen';
import { OverviewScreen } from '@/screens/overview/OverviewScreen';
import { MultiRunOutputScreen } from '@/screens/multi-run/MultiRunOutputScreen';
import { MultiRunScreen } from '@/screens/multi-run/MultiRunScreen';
import { TopicDetailScreen } from '@/screens/reference/TopicDetailScreen';
import { ResultsScreen } from '@/screens/results/ResultsScreen';
import { ScriptEditorScreen } from '@/screens/scripts/editor/ScriptEditorScreen';
import { ServerFormScreen } from '@/screens/servers/form/ServerFormScreen';

import { navigatorOptions } from './navigatorOptions';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator {...navigatorOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Console" component={ConsoleScreen} />
      <Stack.Screen name="Overview" component={OverviewScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="MultiRun" component={MultiRunScreen} />
      <Stack.Screen name="MultiRunOutput" component={MultiRunOutputScreen} />
      <Stack.Screen name="ScriptEditor" component={ScriptEditorScreen} getId={({ params }) => params.scriptId} />
      <Stack.Screen name="ServerForm" component={ServerFormScreen} />
      <Stack.Screen name="TopicDetail" component={TopicDetailScreen} />
    </Stack.Navigator>
  );
}
